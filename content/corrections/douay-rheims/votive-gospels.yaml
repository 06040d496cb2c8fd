- in: bible:Ioann 17:11
  language: en
  reason: Misprint.
  find: thou has given
  replace: thou hast given
