# The Last Gospel of Palm Sunday at a Mass with no procession before it.

proper/gospel-of-the-palms:
  - { id: title, text: sequentia-sancti-evangelii }
  - { id: title-2, text: gloria-tibi-domine, mark: response }
  - { id: citation, style: citation, la: 'Matt 21:1-9' }
  - { id: reading, text: matth-21-1-9, style: scripture }
