# Where it means "why", Brazil writes "por que" as two words.

eis porque: eis por que
Herodes, porque temes: Herodes, por que temes
porque afastais de nós a vossa: por que afastais de nós a vossa
porque amais a vaidade: por que amais a vaidade
porque baptizas: por que baptizas
porque choras: por que choras
porque come o vosso: por que come o vosso
porque de mim Vos esquecestes: por que de mim Vos esquecestes
porque desviais de nós o vosso: por que desviais de nós o vosso
porque dormis: por que dormis
porque está, pois: por que está, pois
porque estais a olhar: por que estais a olhar
porque estais admirados: por que estais admirados
porque estais irritado: por que estais irritado
porque estais todo o dia: por que estais todo o dia
porque estão tintos: por que estão tintos
porque estás triste: por que estás triste
porque falas tu dos meus: por que falas tu dos meus
porque hei-de andar: por que hei de andar
porque mandou, então: por que mandou, então
porque me abandonastes: por que me abandonastes
porque me chamais bom: por que me chamais bom
porque me conturbas: por que me conturbas
porque me persegues: por que me persegues
porque me procuráveis: por que me procuráveis
porque me repelistes: por que me repelistes
porque me tentais: por que me tentais
porque meditaram os povos: por que meditaram os povos
porque não me acreditais: por que não me acreditais
porque não podemos nós: por que não podemos nós
porque nos feristes: por que nos feristes
porque o matou ele: por que o matou ele
porque pensais em outros: por que pensais em outros
porque procedestes assim: por que procedestes assim
porque procurais matar-me: por que procurais matar-me
porque rasgaste os vestidos: por que rasgaste os vestidos
porque receais, homens: por que receais, homens
porque reparas na palha: por que reparas na palha
porque retraís a vossa: por que retraís a vossa
porque saltastes como: por que saltastes como
porque são então vermelhas: por que são então vermelhas
porque se agitaram: por que se agitaram
porque se inflama: por que se inflama
porque se levantam: por que se levantam
porque se não venderia: por que se não venderia
porque tantos são os que me atribulam: por que tantos são os que me atribulam
porque te glorias: por que te glorias
porque temerei no mau dia: por que temerei no mau dia
porque transgredis vós, também: por que transgredis vós, também
porque transgridem os teus: por que transgridem os teus
porque Vos apartastes: por que Vos apartastes
porque vos indignais: por que vos indignais
porque vos inquietais: por que vos inquietais
porque vos perturbais: por que vos perturbais
porque, então, não depositaste: por que, então, não depositaste
porque, ó Deus, cresceu: por que, ó Deus, cresceu
porque, ó Deus, nos repelistes: por que, ó Deus, nos repelistes
porque, Senhor, porque: por que, Senhor, por que
porque, Senhor, Vos afastais: por que, Senhor, Vos afastais
porque, Senhor, Vos irais: por que, Senhor, Vos irais
