marc-6-47-56:
  from: do:missa/Tempora/Quadp3-6:Evangelium
  checksum: ahliwqke
  title: sequentia-marcum
  citation: Marc 6:47-56
  opening: in-illo-tempore
  rows:
    cum-sero: { verse: Marc 6:47 }
    et-videns: { verse: Marc 6:48 }
    at-illi: { verse: Marc 6:49 }
    omnes-enim: { verse: Marc 6:50 }
    et-ascendit: { verse: Marc 6:51 }
    non-enim: { verse: Marc 6:52 }
    et-cum: { verse: Marc 6:53 }
    cumque-egressi: { verse: Marc 6:54 }
    et-percurrentes: { verse: Marc 6:55 }
    et-quocumque: { verse: Marc 6:56 }

marc-16-1-7:
  from: do:missa/Tempora/Pasc0-0:Evangelium
  checksum: hpuwlblt
  title: sequentia-marcum
  citation: Marc 16:1-7
  opening: in-illo-tempore
  rows:
    maria-magdalene: { verse: Marc 16:1 }
    et-valde: { verse: Marc 16:2 }
    et-dicebant: { verse: Marc 16:3 }
    et-respicientes: { verse: Marc 16:4 }
    et-introeuntes: { verse: Marc 16:5 }
    qui-dicit: { verse: Marc 16:6 }
    sed-ite: { verse: Marc 16:7 }

marc-16-14-20:
  from: do:missa/Tempora/Pasc5-4:Evangelium
  checksum: cfuujskh
  title: sequentia-marcum
  citation: Marc 16:14-20
  opening: in-illo-tempore
  rows:
    recumbentibus-undecim: { verse: Marc 16:14 }
    et-dixit: { verse: Marc 16:15 }
    qui-crediderit: { verse: Marc 16:16 }
    signa-autem: { verse: Marc 16:17 }
    serpentes-tollent: { verse: Marc 16:18 }
    et-dominus: { verse: Marc 16:19 }
    illi-autem: { verse: Marc 16:20 }

marc-9-16-28:
  from: do:missa/Tempora/093-3:Evangelium
  checksum: fxjcbyrh
  title: sequentia-marcum
  citation: Marc 9:16-28
  opening: in-illo-tempore
  rows:
    respondens-unus: { verse: Marc 9:16 }
    qui-ubicumque: { verse: Marc 9:17 }
    qui-respondens: { verse: Marc 9:18 }
    et-attulerunt: { verse: Marc 9:19 }
    et-interrogavit: { verse: Marc 9:20 }
    et-frequenter: { verse: Marc 9:21 }
    iesus-autem: { verse: Marc 9:22 }
    et-continuo: { verse: Marc 9:23 }
    et-cum: { verse: Marc 9:24 }
    et-exclamans: { verse: Marc 9:25 }
    iesus-autem-tenens: { verse: Marc 9:26 }
    et-cum-introisset: { verse: Marc 9:27 }
    et-dixit: { verse: Marc 9:28 }

marc-8-1-9:
  from: do:missa/Tempora/Pent06-0:Evangelium
  checksum: zcbejzvk
  title: sequentia-marcum
  citation: Marc 8:1-9
  opening: in-illo-tempore
  rows:
    cum-turba: { verse: Marc 8:1 }
    misereor-super: { verse: Marc 8:2 }
    et-si: { verse: Marc 8:3 }
    et-responderunt: { verse: Marc 8:4 }
    et-interrogavit: { verse: Marc 8:5 }
    et-praecepit: { verse: Marc 8:6 }
    et-habebant: { verse: Marc 8:7 }
    et-manducaverunt: { verse: Marc 8:8 }
    erant-autem: { verse: Marc 8:9 }

marc-7-31-37:
  from: do:missa/Tempora/Pent11-0:Evangelium
  checksum: tqbgfelf
  title: sequentia-marcum
  citation: Marc 7:31-37
  opening: in-illo-tempore
  rows:
    exiens-iesus: { verse: Marc 7:31 }
    et-adducunt: { verse: Marc 7:32 }
    et-apprehendens: { verse: Marc 7:33 }
    et-suspiciens: { verse: Marc 7:34 }
    et-statim: { verse: Marc 7:35 }
    et-praecepit: { verse: Marc 7:36 }
    et-eo: { verse: Marc 7:37 }

marc-10-13-21:
  from: do:missa/Sancti/02-27:Evangelium
  checksum: umulxyot
  title: sequentia-marcum
  citation: Marc 10:13-21
  opening: in-illo-tempore
  rows:
    offerebant-iesu: { verse: Marc 10:13 }
    quos-cum: { verse: Marc 10:14 }
    amen-dico: { verse: Marc 10:15 }
    et-complexans: { verse: Marc 10:16 }
    et-cum: { verse: Marc 10:17 }
    iesus-autem: { verse: Marc 10:18 }
    praecepta-nosti: { verse: Marc 10:19 }
    at-ille: { verse: Marc 10:20 }
    iesus-autem-intuitus: { verse: Marc 10:21 }

marc-10-15-21:
  from: do:missa/Sancti/07-05:Evangelium
  checksum: qmhitciy
  title: sequentia-marcum
  citation: Marc 10:15-21
  opening: dixit-iesus-discipulis-suis
  rows:
    quisquis-non: { verse: Marc 10:15 }
    et-complexans: { verse: Marc 10:16 }
    et-cum: { verse: Marc 10:17 }
    iesus-autem: { verse: Marc 10:18 }
    praecepta-nosti: { verse: Marc 10:19 }
    at-ille: { verse: Marc 10:20 }
    iesus-autem-intuitus: { verse: Marc 10:21 }

marc-13-33-37:
  from: do:missa/Sancti/08-07o:Evangelium
  checksum: bkgcftlm
  title: sequentia-marcum
  citation: Marc 13:33-37
  opening: dixit-iesus-discipulis-suis
  rows:
    videte-vigilate: { verse: Marc 13:33 }
    sicut-homo: { verse: Marc 13:34 }
    vigilate-ergo: { verse: Marc 13:35 }
    ne-cum: { verse: Marc 13:36 }
    quod-autem: { verse: Marc 13:37 }

marc-16-15-18:
  from: do:missa/Sancti/08-08:Evangelium
  checksum: voqqgmxv
  title: sequentia-marcum
  citation: Marc 16:15-18
  opening: dixit-iesus-discipulis-suis
  rows:
    euntes-in: { verse: Marc 16:15 }
    qui-crediderit: { verse: Marc 16:16 }
    signa-autem: { verse: Marc 16:17 }
    serpentes-tollent: { verse: Marc 16:18 }

marc-6-17-29:
  from: do:missa/Sancti/08-29:Evangelium
  checksum: qgwvpxkz
  title: sequentia-marcum
  citation: Marc 6:17-29
  opening: in-illo-tempore
  rows:
    misit-herodes: { verse: Marc 6:17 }
    dicebat-enim: { verse: Marc 6:18 }
    herodias-autem: { verse: Marc 6:19 }
    herodes-enim: { verse: Marc 6:20 }
    et-cum: { verse: Marc 6:21 }
    cumque-introisset: { verse: Marc 6:22 }
    et-iuravit: { verse: Marc 6:23 }
    quae-cum: { verse: Marc 6:24 }
    cumque-introisset-statim: { verse: Marc 6:25 }
    et-contristatus: { verse: Marc 6:26 }
    sed-misso: { verse: Marc 6:27 }
    et-attulit: { verse: Marc 6:28 }
    quo-audito: { verse: Marc 6:29 }

marc-11-22-24:
  from: do:missa/Sancti/11-17:Evangelium
  checksum: nojxwbbx
  title: sequentia-marcum
  citation: Marc 11:22-24
  opening: in-illo-tempore
  rows:
    respondens-iesus: { verse: Marc 11:22 }
    amen-dico: { verse: Marc 11:23 }
    propterea-dico: { verse: Marc 11:24 }
