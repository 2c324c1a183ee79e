import type { Vocabulary } from './Vocabulary.ts';
import { inflectStems } from './wordLists.ts';

export const spanishVocabulary: Vocabulary = {
  requestVerbs: `${inflectStems(
    `envi mand reserv apart guard prepar apunt anot separ despach entreg encarg llev necesit
      precis dese solicit compr facilit acerc alist empac`,
    'o a as an e es en amos áis ar ad aré aría arías arían aras ando',
  )} ${inflectStems('pon tra vend', 'e es en éis erme ernos eme enos edme ería erías')}
    ponnos ponga pongas pongan pónganme pondrías traiga traigas tráigame danos dan dais darías
    quiere quieren queríamos querríamos pedimos pediré pediría pediros pedirle pedirles adquirir
    cojo coger elijo escojo quedo quedaré quedarme agradecería antoja antojan consigues conseguir
    interesan degustar agrégale añádele ponle échame incluye inclúyeme incluir agregas añades
    pidiendo provoca provocan regalar urge urgen`,
  needVerbs: 'necesito necesitamos falta',
  pleaseWords: 'favor porfa porfavor porfis porfi xfa xfavor plis',
  pastVerbs: `compré compró compraron encargué recibimos recibido llegado
    mandaste mandaron enviaste enviaron regalaron probé`,
  hedges: `ayer anoche anteayer pasada pasado probablemente seguramente posiblemente capaz futuro
    normalmente suelo solía ojalá casi dudo iba`,
  neutralWords: `lunes martes miércoles jueves viernes sábado domingo finde semana tarde temprano
    pronto urgente urgentemente rápido rápidamente enseguida inmediatamente finalmente
    definitivamente simplemente únicamente nuevamente preferiblemente adicionalmente igualmente
    mismo aquí acá ahí así te os usted ustedes vos mí nosotros podés podríais podemos podríamos
    pudieras pudiera puedan van va será serán favor amigo amiga guapa guapo cariño señor señora
    chicos vecina oiga mire che porfi domicilio dirección siempre habitual envuelto envuelta
    envueltos envueltas estoy estamos recién hecho hecha hechos hechas mucho`,
  praiseWords: `${inflectStems(
    `ric riquísim delicios bonit precios lind hermos maravillos estupend fantástic famos buenísim
      sabros nuev fresc fresquit calentit divin magnífic vuestr`,
    'o a',
  )} tan buen buena excelente increíble espectacular artesanal`,
  containers: `cuña ovillo madeja bobina carrete ramo manojo hogaza tableta tarrina cartón brik
    envase pote vaso botellín garrafa estuche juego set pack pliego maceta trozo ración blíster`,
  foodContainers: 'tarro lata tarrina cartón manojo ramo saco',
  genericNouns: `planta vino cerveza café té queso libro juego lámina disco vinilo perfume pintura`,
  variants: `negro/negra blanco/blanca rojo/roja amarillo/amarilla morado/morada dorado/dorada
    plateado/plateada azul verde gris marrón beige marino xs xl xxl molido/molida entero/entera
    tinto/tinta rubio/rubia seco/seca liso/lisa corto/corta largo/larga dulce picante talla/talle
    tamaño color`,
  nounSynonyms: `camiseta/playera/remera cuaderno/libreta bolígrafo/boli tarta/pastel zumo/jugo
    rayado/rayada/raya croissant/cruasán`,
  homophones: 'b/v s/z se/ce si/ci k/qu k/c y/ll je/ge ji/gi',
  copulas: `es son era eran está están estaba estaban estuvo fue fueron`,
  possessives: 'mi mis',
  pastTensePattern: /(?:ó|(?<![aeid]r)é)$/i,
  encliticPattern: /(?:me|te|nos|os|les?)(?:l[oa]s?)?$/,
  diminutives: [
    [/e?cit[oa]s?$/, 'e'],
    [/e?cit[oa]s?$/, ''],
    [/it([oa])s?$/, '$1'],
    [/it[oa]s?$/, 'e'],
  ],
};
