# Incipits of the answer key that repeat a fault of the upstream files, which Hodie corrects.

# Ps 77:29, the Communion of Quinquagesima: "saturáti sunt".
s/manducaverunt et saturari/manducaverunt et saturati/
# The Secret of several martyrs: the genitive, "nostræ devotiónis".
s/domine nostra devotionis/domine nostrae devotionis/
# John 14:1: "Non turbétur cor vestrum".
s/suis non turbatur/suis non turbetur/
# St Josaphat borrows a Communion of Paschaltide, whose alleluia is not said in November.
/"key":"Sancti\/11-14"/s/pastor bonus alleluia et/pastor bonus et cognosco/
