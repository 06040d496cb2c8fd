# Sections for which the Missal sends the priest to another Mass than the upstream does. They apply in every language.

# Christmas Eve has an Alleluia when it falls on a Sunday.
Sancti/12-24:Graduale: Sancti/12-24s:Graduale

# The Conversion of St Paul has the Gospel "Ecce nos reliquimus", and the Tract of his Commemoration.
Sancti/01-25r:Evangelium: Commune/C5b:Evangelium
Sancti/01-25r:Tractus: Sancti/06-30:Tractus

# Martyrs of June, who in Paschaltide take the antiphons of that season's Common.
Sancti/06-02:IntroitusP: Commune/C3p:Introitus
Sancti/06-02:OffertoriumP: Commune/C3p:Offertorium
Sancti/06-02:CommunioP: Commune/C3p:Communio
Sancti/06-09:IntroitusP: Commune/C3p:Introitus
Sancti/06-09:OffertoriumP: Commune/C3p:Offertorium
Sancti/06-09:CommunioP: Commune/C3p:Communio
Sancti/06-11:IntroitusP: Commune/C2p:Introitus
Sancti/06-11:GradualeP: Commune/C2p:Graduale
Sancti/06-11:OffertoriumP: Commune/C2p:Offertorium
Sancti/06-11:CommunioP: Commune/C2p:Communio

# St Canute has the Gospel "Si quis vult".
Sancti/01-19o:Evangelium: Commune/C2-1:Evangelium

# Sts Perpetua and Felicity have the Gradual "Dilexisti" and the Communion "Principes" of a martyr who was not a virgin.
Sancti/03-06:Graduale: Sancti/12-13r:Graduale
Sancti/03-06:Communio: Sancti/12-13r:Communio

# Sts Chrysanthus and Daria have the Epistle "Exhibeamus".
Sancti/10-25:Lectio: Sancti/07-30:Lectio

# St Agnes has the Tract of a virgin martyr, which speaks of the blood that she shed.
Sancti/01-21:Tractus: Commune/C6:Tractus
