# Common words that belong to one of the four languages alone. The build tells a text's language by them.

la: [et, ut, qui, quæ, quod, quia, est, sunt, non, cum, ad, per, nobis, vobis, tibi, eius, eum, enim, autem, dómine]
en: [the, and, of, to, that, who, which, with, for, from, is, are, was, we, you, thy, thee, your, our, his, lord]
es: [y, el, los, las, del, al, en, con, su, sus, le, les, lo, un, una, pues, hijo, nuestro, nosotros, dios, señor]
pt: [do, ao, aos, em, com, na, um, uma, não, é, vós, vosso, vossa, nosso, nossa, pelo, pela, pois, ele, filho, senhor]
