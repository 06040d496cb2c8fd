# Where it means "why", Brazil writes "por que" as two words.

eis porque: eis por que
Herodes, porque temes: Herodes, por que temes
porque afastais de nós a vossa: por que afastais de nós a vossa
porque amais a vaidade: por que amais a vaidade
porque baptizas: por que baptizas
porque choras: por que choras
porque come o vosso: por que come o vosso
porque dormis: por que dormis
porque estais a olhar: por que estais a olhar
porque estais admirados: por que estais admirados
porque estais irritado: por que estais irritado
porque estais todo o dia: por que estais todo o dia
porque estão tintos: por que estão tintos
porque mandou, então: por que mandou, então
porque me abandonastes: por que me abandonastes
porque me chamais bom: por que me chamais bom
porque me persegues: por que me persegues
porque me procuráveis: por que me procuráveis
porque me tentais: por que me tentais
porque meditaram os povos: por que meditaram os povos
porque não me acreditais: por que não me acreditais
porque o matou ele: por que o matou ele
porque procedestes assim: por que procedestes assim
porque procurais matar-me: por que procurais matar-me
porque rasgaste os vestidos: por que rasgaste os vestidos
porque receais, homens: por que receais, homens
porque reparas na palha: por que reparas na palha
porque saltastes como: por que saltastes como
porque são então vermelhas: por que são então vermelhas
porque se agitaram: por que se agitaram
porque se levantam: por que se levantam
porque se não venderia: por que se não venderia
porque transgredis vós, também: por que transgredis vós, também
porque transgridem os teus: por que transgridem os teus
porque vos indignais: por que vos indignais
porque vos inquietais: por que vos inquietais
porque vos perturbais: por que vos perturbais
porque, então, não depositaste: por que, então, não depositaste
porque, Senhor, porque: por que, Senhor, por que
porque, Senhor, Vos afastais: por que, Senhor, Vos afastais
porque, Senhor, Vos irais: por que, Senhor, Vos irais
