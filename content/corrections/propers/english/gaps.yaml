# Passages that the source lacks, or leaves in another language.

- in: do:missa/Sancti/01-27:Tractus
  language: en
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/12-27:Tractus
- in: do:missa/Sancti/06-09:GradualeP
  language: en
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/05-12:Graduale
- in: do:missa/Sancti/06-30:Tractus
  language: en
  reason: It is not translated.
  modelTranslation: |
    You are a chosen vessel, O holy Apostle Paul: truly you are worthy to be glorified.
    Preacher of the truth, and teacher of the Gentiles in faith and in truth.
    Through you all nations have come to know the grace of God.
    Intercede for us with God, who chose you.
- in: do:missa/Sancti/08-09cc:Secreta
  language: en
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Tempora/Adv3-5:Secreta
- in: do:missa/Sancti/08-09t:Secreta
  language: en
  reason: It is not translated.
  modelTranslation: |
    Mercifully receive, O Lord, the sacrifices that we offer You, and at the intercession of blessed Lawrence, Your Martyr, loose the bonds of our sins.
