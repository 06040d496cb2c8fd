# Saints' names for the blanks in the prayers of the Commons.

- in: do:missa/Sancti/01-17:Name
  language: la
  reason: The name is in the wrong case.
  find: Antónii
  replace: "Antónii\nSecreta=Antónius\nPostcommunio=Antónius"
- in: do:missa/Sancti/03-21:Name
  language: la
  reason: The name is in the wrong case.
  find: Secrata
  replace: Secreta
- in: do:missa/Sancti/06-25:Name
  language: la
  reason: A misprint.
  find: Guliélmius
  replace: Guliélmus
- in: do:missa/Sancti/08-06cc:Name
  language: la
  reason: A misprint.
  find: 'Xysti '
  replace: 'Xysti, '
- in: do:missa/Sancti/10-21:Name
  language: la
  reason: The name is in the wrong case.
  find: Hilariónis
  replace: "Hilariónis\nSecreta=Hilárion\nPostcommunio=Hilárion"
- in: do:missa/Sancti/12-05:Name
  language: la
  reason: The name is in the wrong case.
  find: Oratio=Sabbas
  replace: Oratio=Sabbæ
