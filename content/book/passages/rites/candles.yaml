# 2 February: the blessing and procession of candles.

rite/candles/blessing:
  - id: heading
    style: heading
    la: Benedíctio candelárum
    en: Blessing of the Candles
    es: Bendición de las candelas
    pt: Bênção das velas
  - id: rubric
    style: rubric
    la: Ante Missam sacérdos, pluviáli albo indútus, quinque oratiónibus candélas benedícit.
    en: Before Mass the priest, in a white cope, blesses the candles with five prayers.
    es: Antes de la Misa el sacerdote, con capa blanca, bendice las candelas con cinco oraciones.
    pt: Antes da Missa, o sacerdote, de capa branca, abençoa as velas com cinco orações.
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: first-prayer, text: oremus }
  - { id: first-prayer-2, text: domine-sancte-pater }
  - { id: first-conclusion, text: qui-tecum-vivit }
  - { id: first, use: common/amen }
  - { id: second-prayer, text: oremus }
  - { id: second-prayer-2, text: omnipotens-sempiterne-deus-ulnis }
  - { id: second, use: common/amen }
  - { id: third-prayer, text: oremus }
  - { id: third-prayer-2, text: domine-iesu-christe-illuminas }
  - { id: third, use: common/amen }
  - { id: fourth-prayer, text: oremus }
  - { id: fourth-prayer-2, text: omnipotens-sempiterne-deus-famulum }
  - { id: fourth, use: common/per-christum }
  - { id: fourth, use: common/amen }
  - { id: fifth-prayer, text: oremus }
  - { id: fifth-prayer-2, text: domine-iesu-christe-irradiatus }
  - { id: fifth, use: common/amen }
  - id: sprinkling
    style: rubric
    la: Sacérdos candélas aqua benedícta aspérgit et incénsat.
    en: The priest sprinkles the candles with holy water and incenses them.
    es: El sacerdote rocía las candelas con agua bendita y las inciensa.
    pt: O sacerdote asperge as velas com água benta e as incensa.

rite/candles/giving:
  - id: heading
    style: heading
    la: Distribútio candelárum
    en: Giving of the Candles
    es: Distribución de las candelas
    pt: Distribuição das velas
  - { id: sit, posture: sit }
  - id: rubric
    style: rubric
    la: Fidéles ad cancéllos genufléxi candélam accípiunt, eam et manum sacerdótis osculántes.
    en: Kneel at the altar rail to receive a candle. Kiss the candle, then the priest’s hand.
    es: Los fieles reciben la candela de rodillas en el comulgatorio, y besan la candela y la mano del sacerdote.
    pt: Os fiéis recebem a vela de joelhos, à mesa da comunhão, e beijam a vela e a mão do sacerdote.
  - { id: citation, style: citation, la: 'Luc 2:29-32' }
  - { id: opening, use: rite/candles/lumen }
  - { id: nunc-dimittis, text: nunc-dimittis-servum, style: hymn }
  - { id: nunc-dimittis, use: rite/candles/lumen }
  - { id: quia-viderunt, text: quia-viderunt-oculi, style: hymn }
  - { id: quia-viderunt, use: rite/candles/lumen }
  - { id: quod-parasti, text: quod-parasti-ante, style: hymn }
  - { id: quod-parasti, use: rite/candles/lumen }
  - { id: gloria-patri, text: gloria-patri, row: gloria-patri, style: hymn }
  - { id: gloria-patri, use: rite/candles/lumen }
  - { id: sicut-erat, text: gloria-patri, row: sicut-erat, style: hymn }
  - { id: sicut-erat, use: rite/candles/lumen }
  - { id: stand, posture: stand }
  - id: closing-rubric
    style: rubric
    la: 'Candélis distribútis, sacérdos dicit:'
    en: 'When all have their candles, the priest says:'
    es: 'Distribuidas las candelas, el sacerdote dice:'
    pt: 'Distribuídas as velas, o sacerdote diz:'
  - { id: closing, use: common/oremus }
  - { id: closing-prayer, text: exaudi-quaesumus-domine }
  - { id: closing, use: common/amen }

rite/candles/lumen:
  - { id: lumen, text: lumen-ad-revelationem, style: hymn, mark: antiphon }

rite/candles/procession:
  - { id: heading, style: heading, la: Procéssio, en: Procession, es: Procesión, pt: Procissão }
  - id: rubric
    style: rubric
    la: Omnes crucem sequúntur, candélas accénsas gestántes.
    en: All follow the cross, carrying lighted candles.
    es: Todos siguen a la cruz con las candelas encendidas.
    pt: Todos seguem a cruz com as velas acesas.
  - { id: procedamus, text: procedamus-in-pace, mark: versicle }
  - { id: procedamus-2, text: in-nomine-christi, mark: response }
  - { id: adorna, text: adorna-thalamum-tuum, style: hymn, mark: antiphon }
  - { id: responsum-citation, style: citation, la: 'Luc 2:26-29' }
  - { id: responsum, text: responsum-accepit-simeon-facerent, style: hymn, mark: antiphon }
  - id: entering
    style: rubric
    la: 'Dum procéssio ecclésiam ingréditur:'
    en: 'As the procession comes back into the church:'
    es: 'Al entrar la procesión en la iglesia:'
    pt: 'Quando a procissão entra na igreja:'
  - { id: obtulerunt, text: obtulerunt-pro-eo-domino-turturum, style: hymn, mark: response }
  - { id: postquam, text: postquam-impleti-sunt, style: hymn, mark: versicle }
  - { id: postquam-2, text: gloria-patri, row: gloria-patri, style: hymn, mark: versicle }
  - { id: postquam-3, text: sicut-scriptum-est-in-lege, style: hymn, mark: response }

rite/candles/to-the-altar:
  - { id: heading, style: heading, la: Ad Missam, en: The Mass, es: La Misa, pt: A Missa }
  - id: rubric
    style: rubric
    la: Candélæ exstinguúntur. Omíssis précibus ad gradus, sacérdos ascéndit ad altáre et illud osculátur.
    en: Put out your candle. The priest goes straight up to the altar and kisses it. The prayers at its foot are left out.
    es: Se apagan las candelas. El sacerdote sube al altar y lo besa. Se omiten las oraciones al pie del altar.
    pt: Apagam-se as velas. O sacerdote sobe ao altar e o beija. Omitem-se as orações ao pé do altar.

rite/candles/at-the-gospel:
  - id: rubric
    style: rubric
    la: Ad Evangélium candélæ accénsæ mánibus tenéntur.
    en: Light your candle and hold it during the Gospel.
    es: Durante el Evangelio se sostienen las candelas encendidas.
    pt: Durante o Evangelho, seguram-se as velas acesas.

rite/candles/at-the-canon:
  - id: rubric
    style: rubric
    la: Per totum Cánonem candélæ íterum accénsæ mánibus tenéntur.
    en: Light your candle again and hold it throughout the Canon.
    es: Se encienden de nuevo las candelas y se sostienen durante todo el Canon.
    pt: Acendem-se de novo as velas, que se seguram durante todo o Cânon.
