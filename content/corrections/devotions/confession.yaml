- in: 'mr:sacerdotale/sacerdotale_engl_new.html:#penit_engl'
  language: en
  find: sent the Holy Spirit among us
  replace: poured out the Holy Spirit
  reason: The English absolution was revised in 2023.

- in: 'mr:sacerdotale/sacerdotale_engl_new.html:#penit_engl'
  language: en
  find: give you pardon and peace, and
  replace: grant you pardon and peace.
  reason: The English absolution was revised in 2023.

- in: 'mr:sacerdotale/sacerdotale_engl_new.html:#penit_engl'
  language: en
  find: I ABSOLVE YOU FROM YOUR SINS
  replace: AND I ABSOLVE YOU FROM YOUR SINS,
  reason: The English absolution was revised in 2023.

- in: 'mr:sacerdotale/sacerdotale_engl_new.html:#penit_engl'
  language: en
  find: I love You
  replace: I love You.
  reason: A stop is missing.

- in: 'mr:sacerdotale/sacerdotale_cast_new.html:#penit_cast'
  language: es
  find: ESPIRITU
  replace: ESPÍRITU
  reason: An accent is missing.

- in: em:practices/act-of-contrition/manifest.json:flow.sections[0].inline
  language: la
  find: æque detestor
  replace: eaque detestor
  reason: A misprint for “and I detest them”.
