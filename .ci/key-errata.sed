# The answer key was made from our upstream, and repeats two of its faults. The printed missals have these readings.
s/quasi ante lucanum/quasi antelucanum/
/"gospelRef":"Luke 12:2-8"/s/suis nihil est/suis nihil opertum/
