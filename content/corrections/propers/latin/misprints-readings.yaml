# Misprints in the readings.

- in: do:missa/Commune/C3:Lectio
  language: la
  reason: A misprint.
  find: æstimála
  replace: æstimáta
- in: do:missa/Commune/C3a:Evangelium
  language: la
  reason: A misprint.
  find: exprobréverint
  replace: exprobráverint
- in: do:missa/Commune/C5-1:Lectio
  language: la
  reason: A misprint.
  find: confúndant
  replace: confúndam
- in: do:missa/Commune/C6a-1:Lectio
  language: la
  reason: A misprint.
  find: bo; num
  replace: bonum
- in: do:missa/Commune/C6a-1:Lectio
  language: la
  reason: A misprint.
  find: vobis parce
  replace: vobis parco
- in: do:missa/Sancti/01-25:Lectio
  language: la
  reason: A misprint.
  find: accés sit
  replace: accéssit
- in: do:missa/Sancti/01-25:Lectio
  language: la
  reason: A misprint.
  find: Ei conféstim
  replace: Et conféstim
- in: do:missa/Sancti/01-25:Lectio
  language: la
  reason: A misprint.
  find: illos dúcere
  replace: illos dúceret
- in: do:missa/Sancti/02-27:Evangelium
  language: la
  reason: A misprint.
  find: adúlteris
  replace: adúlteres
- in: do:missa/Sancti/02-27:Evangelium
  language: la
  reason: A misprint.
  find: furóris
  replace: furéris
- in: do:missa/Sancti/04-14:Evangelium
  language: la
  reason: A misprint.
  find: postquam occídent
  replace: postquam occíderit
- in: do:missa/Sancti/04-14:Evangelium
  language: la
  reason: A misprint.
  find: Nihil est opértum
  replace: Nihil opértum est
- in: do:missa/Sancti/04-14:Lectio
  language: la
  reason: A misprint.
  find: ei sanctificátio
  replace: et sanctificátio
- in: do:missa/Sancti/05-01:Evangelium
  language: la
  reason: A misprint.
  find: turbátur
  replace: turbétur
- in: do:missa/Sancti/05-01:Evangelium
  language: la
  reason: A misprint.
  find: cognoscátis
  replace: cognoscétis
- in: do:missa/Sancti/05-10o:Lectio
  language: la
  reason: A misprint.
  find: Amen, Allelúja, tit vox
  replace: 'Amen: Allelúja. Et vox'
- in: do:missa/Sancti/05-10o:Lectio
  language: la
  reason: A misprint.
  find: býssina
  replace: býssino
- in: do:missa/Sancti/06-04:Lectio
  language: la
  reason: A misprint.
  find: Jactus
  replace: factus
- in: do:missa/Sancti/06-23:Lectio
  language: la
  reason: A misprint.
  find: sanctificári
  replace: sanctificávi
- in: do:missa/Sancti/06-28:Lectio
  language: la
  reason: A misprint.
  find: sacras;
  replace: sacras
- in: do:missa/Sancti/07-02:Lectio
  language: la
  reason: A misprint.
  find: foramínibus petra
  replace: foramínibus petræ
- in: do:missa/Sancti/08-29:Evangelium
  language: la
  reason: As the printed missals have it.
  find: exiísset
  replace: exísset
- in: do:missa/Sancti/09-03:Evangelium
  language: la
  reason: As the printed missals have it.
  find: dicit Jesus Simóni
  replace: Dixit Jesus Simóni
- in: do:missa/Sancti/09-17:Lectio
  language: la
  reason: A misprint.
  find: sin per illos
  replace: super illos
- in: do:missa/Sancti/09-18:Lectio
  language: la
  reason: A misprint.
  find: distribúere
  replace: distribúero
- in: do:missa/Sancti/09-18:Lectio
  language: la
  reason: A misprint.
  find: tradídere
  replace: tradídero
- in: do:missa/Sancti/10-09t:Lectio
  language: la
  reason: A misprint.
  find: Audiámus
  replace: Audiémus
- in: do:missa/Sancti/10-09t:Lectio
  language: la
  reason: A misprint.
  find: hujus ignorántia
  replace: hujus ignorántiæ
- in: do:missa/Sancti/10-23r:Evangelium
  language: la
  reason: The wording of the Bible.
  find: Vigiláte ergo
  replace: Vigiláte
- in: do:missa/Sancti/10-25:Evangelium
  language: la
  reason: A misprint.
  find: '~'
  replace: ''
- in: do:missa/Sancti/10-25:Evangelium
  language: la
  reason: A misprint.
  find: persequántur
  replace: persequéntur
- in: do:missa/Sancti/11-01:Evangelium
  language: la
  reason: A misprint.
  find: consequántur
  replace: consequéntur
- in: do:missa/Sancti/11-02m1:Lectio
  language: la
  reason: A misprint.
  find: resurgámus
  replace: resurgémus
- in: do:missa/Sancti/11-30:Lectio
  language: la
  reason: A misprint.
  find: evangelizándum
  replace: evangelizántium
- in: do:missa/Sancti/12-21:Evangelium
  language: la
  reason: A misprint.
  find: Inter dígitum
  replace: Infer dígitum
- in: do:missa/Sancti/12-25m3:Lectio
  language: la
  reason: A misprint.
  find: substántia? ejus
  replace: substántiæ ejus
- in: do:missa/Sancti/12-26:Evangelium
  language: la
  reason: A misprint.
  find: quóies
  replace: quóties
- in: do:missa/Tempora/093-6:LectioL5
  language: la
  reason: A misprint.
  find: Amen. Et laudábilis et gloriósus
  replace: Amen. Et laudábili et glorióso
- in: do:missa/Tempora/Adv3-6:LectioL1
  language: la
  reason: A misprint.
  find: revertántur
  replace: reverténtur
- in: do:missa/Tempora/Adv3-6:LectioL2
  language: la
  reason: A misprint.
  find: ei exsultábit
  replace: et exsultábit
- in: do:missa/Tempora/Epi6-0:Lectio
  language: la
  reason: A misprint.
  find: Deo. electiónem
  replace: Deo, electiónem
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: la
  reason: A misprint.
  find: congregátas
  replace: congregátos
- in: do:missa/Tempora/Pasc5-4:Lectio
  language: la
  reason: A misprint.
  find: multas arguméntis
  replace: multis arguméntis
- in: do:missa/Tempora/Pasc7-6:LectioL1
  language: la
  reason: A misprint.
  find: ei horríbilis
  replace: et horríbilis
- in: do:missa/Tempora/Pent02-5:Lectio
  language: la
  reason: A misprint.
  find: cœlis ei in
  replace: cœlis et in
- in: do:missa/Tempora/Pent10-0:Lectio
  language: la
  reason: A misprint.
  find: vobisfacio
  replace: vobis fácio
- in: do:missa/Tempora/Pent12-0:Lectio
  language: la
  reason: A misprint.
  find: fili Israël
  replace: fílii Israël
- in: do:missa/Tempora/Pent14-0:Lectio
  language: la
  reason: A misprint.
  find: consequántur
  replace: consequéntur
- in: do:missa/Tempora/Quad1-3:LectioL1
  language: la
  reason: A misprint.
  find: montis; in
  replace: montis, in
- in: do:missa/Tempora/Quad1-3:Evangelium
  language: la
  reason: The verb is in the present, like those around it.
  find: non invénit
  replace: non ínvenit
- in: do:missa/Tempora/Quad1-3:Evangelium
  language: la
  reason: The verb is in the present, like those around it.
  find: invénit eam
  replace: ínvenit eam
- in: do:missa/Tempora/Quad1-4:Lectio
  language: la
  reason: A misprint.
  find: avértent
  replace: avérterit
- in: do:missa/Tempora/Quad2-2:Lectio
  language: la
  reason: A misprint.
  find: cóllige duo
  replace: cólligo duo
- in: do:missa/Tempora/Quad2-6:Lectio
  language: la
  reason: A misprint.
  find: male díxerit
  replace: maledíxerit
- in: do:missa/Tempora/Quad3-3:Lectio
  language: la
  reason: A misprint.
  find: audiámus
  replace: audiémus
- in: do:missa/Tempora/Quad4-1:Lectio
  language: la
  reason: A misprint.
  find: dat dimídiam
  replace: date dimídiam
- in: do:missa/Tempora/Quad4-2:Lectio
  language: la
  reason: A misprint.
  find: Ne quæro
  replace: Ne quæso
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: la
  reason: As the printed missals have it.
  find: ábii, et lavi
  replace: ábii, lavi
- in: do:missa/Tempora/Quad5-2:Evangelium
  language: la
  reason: As the printed missals have it.
  find: Dixit ergo eis
  replace: Dicit ergo eis
- in: do:missa/Tempora/Quad5-5Feria:Lectio
  language: la
  reason: A misprint.
  find: Sana me.
  replace: Sana me,
- in: do:missa/Tempora/Quad6-3:Lectio
  language: la
  reason: A misprint.
  find: dirigátur
  replace: dirigétur
- in: do:missa/Tempora/Quadp2-0:Lectio
  language: la
  reason: A misprint.
  find: revelatiónem extóllat
  replace: revelatiónum extóllat
- in: do:missa/Tempora/Quadp3-5:Lectio
  language: la
  reason: A misprint.
  find: cólligete
  replace: cólliget te
- in: do:missa/Commune/C2:Lectio
  language: la
  reason: Misprint.
  find: Deinde Concupiscéntia
  replace: Deinde concupiscéntia
- in: do:missa/Sancti/04-14:Lectio
  language: la
  reason: Misprint in the punctuation.
  find: Græcis. Christum
  replace: Græcis, Christum
- in: do:missa/Sancti/07-20:Lectio
  language: la
  reason: Misprint in the punctuation.
  find: repléveris. Oriétur
  replace: repléveris, oriétur
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: suam et huic erat soror nomine Maria quae
  replace: 'suam: et huic erat soror nomine Maria, quae'
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: ministerium quae
  replace: 'ministerium: quae'
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: Domine non est tibi curae quod
  replace: Domine, non est tibi curae, quod
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: ministrare dic
  replace: ministrare? Dic
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: illi ut me adiuvet et respondens
  replace: illi, ut me adiuvet. Et respondens,
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: “Martha, Martha
  replace: Martha, Martha
- in: do:missa/Sancti/07-29:Evangelium
  language: la
  reason: Misprint in the punctuation.
  find: ab ea.”
  replace: ab ea.
- in: do:missa/Sancti/09-14:Evangelium
  language: la
  reason: Misprint.
  find: turba. Nos
  replace: 'turba: Nos'
- in: do:missa/Sancti/10-03:Evangelium
  language: la
  reason: Misprint.
  find: dixit; Amen
  replace: 'dixit: Amen'
- in: do:missa/Sancti/10-28:Evangelium
  language: la
  reason: Misprint.
  find: vos persequántur
  replace: vos persequéntur
- in: do:missa/Tempora/Epi6-0:Lectio
  language: la
  reason: Misprint.
  find: quem suscitávit ex mórtuis Jesum
  replace: – quem suscitávit ex mórtuis – Jesum
- in: do:missa/Tempora/Pasc0-6:Lectio
  language: la
  reason: Misprint.
  find: qui credíderit in eum, non confundátur
  replace: qui credíderit in eum, non confundétur
- in: do:missa/Tempora/Pent10-0:Lectio
  language: la
  reason: Misprint.
  find: sapiéntiæ álii
  replace: 'sapiéntiæ: álii'
- in: do:missa/Tempora/Pent12-0:Lectio
  language: la
  reason: Misprint.
  find: glória est multo
  replace: 'glória est: multo'
- in: do:missa/Tempora/Quad2-0:Lectio
  language: la
  reason: Misprint.
  find: vobis Per Dominum
  replace: vobis per Dóminum
- in: do:missa/Tempora/Quad2-1:Lectio
  language: la
  reason: Misprint in the punctuation.
  find: patrum nostrórum.
  replace: patrum nostrórum,
- in: do:missa/Tempora/Quad3-3:Evangelium
  language: la
  reason: Misprint.
  find: Qui male díxerit patri
  replace: Qui maledíxerit patri
- in: do:missa/Sancti/03-18:Evangelium
  language: la
  reason: Misprint.
  find: super Dominum suum
  replace: super dóminum suum
- in: do:missa/Sancti/09-09n:Evangelium
  language: la
  reason: The accent of the ablative.
  find: éadem via
  replace: eádem via
- in: do:missa/Tempora/Quad3-0:Evangelium
  language: la
  reason: The accent of the present tense.
  find: invénit eam
  replace: ínvenit eam
- in: do:missa/Tempora/Quad4-1:Lectio
  language: la
  reason: Misprint.
  find: Hæc dicit Fílius meus
  replace: 'Hæc dicit: Fílius meus'
- in: do:missa/Tempora/Quadp1-0:Lectio
  language: la
  reason: Misprint.
  find: bibérunt bibébant
  replace: 'bibérunt: bibébant'
