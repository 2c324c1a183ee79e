import { inflectStems, type Vocabulary } from './Vocabulary.ts';

const FLAVOURS = `nata chocolate cacao pimienta vainilla canela jengibre ajo avena oliva aceituna
  caramelo naranja limón manzana pera plátano cereza fresa frambuesa arándano melocotón ciruela
  albaricoque mango higo uva melón piña coco aguacate almendra nuez avellana pistacho zanahoria
  tomate patata cebolla calabaza pepino pimiento lechuga espinaca maíz seta trufa pollo carne jamón
  cordero cerdo pavo atún salmón`;

export const spanishVocabulary: Vocabulary = {
  tags: {
    want: `${inflectStems(
      `envi mand reserv apart guard prepar apunt anot separ despach entreg facilit acerc alist empac
        agreg ech`,
      'a as an e es en áis ar ad aría arías arían aríais ara aras aran arais éis',
    )} ${inflectStems(
      'encarg llev necesit precis dese solicit compr orden reserv apunt',
      'o amos ar aré aría aríamos ando',
    )} ${inflectStems('pon tra vend', 'e es en éis er ed ería erías')}
      ponga pongas pongan pondrías traiga traigas traigan dan dais des darías danos quiere quieren
      queríamos querríamos pedimos pediré pediría adquirir cojo coger elijo escojo quedo quedaré
      quedar quedamos agradecería antoja antojan antojó consigues conseguir interesan interesaría
      degustar incluye incluir añades añado pidiendo provoca provocan regalar urge urgen pillar
      apetecería gustarían renovar reponer recibir harías hazme`,
    past: `compré compró compraron encargué recibimos recibido llegado mandaste mandaron enviaste
      enviaron regalaron probé comprado trajiste trajeron vi`,
    hesitation: `probablemente seguramente posiblemente capaz ojalá dudo dudando iba pensar pensarlo
      pensármelo debería`,
    other_time: 'ayer anoche anteayer pasada pasado futuro normalmente suelo solía',
    adjunct: 'ante bajo desde durante entre hacia mediante según tras pa antes después alrededor',
    article: 'aquel aquella aquellos aquellas vuestro vuestra vuestros vuestras',
    filler: `lunes martes miércoles jueves viernes sábado domingo finde semana tarde temprano pronto
      urgente urgentemente rápido rápidamente enseguida inmediatamente finalmente definitivamente
      simplemente únicamente nuevamente preferiblemente adicionalmente igualmente casi mismo aquí
      acá ahí allí así te os usted ustedes vos mí ti nosotros vosotros podés podríais podemos
      podríamos pudieras pudiera puedan puedas van va será serán favor amigo amiga guapa guapo
      cariño señor señora chicos chicas vecina oiga mire che porfi domicilio dirección siempre
      habitual envuelto envuelta envueltos envueltas estoy estamos mucho muchísimas muchas amable
      importa importaría siguiente preguntar preguntarte preguntaba ser agradezco agradecido
      agradecida molestia jefe maja majo corazón`,
  },
  functionWords: {
    please: 'favor fa porfa porfavor porfis porfi xfa xfavor plis',
    need: 'necesito necesitamos falta',
    copula: 'es son era eran están estaba estaban estuvo fue fueron salió salieron',
    possessive: 'mi mis nuestro nuestra nuestros nuestras',
    clauseOpener: 'que q porque xq pq pues cuando aunque mientras como',
    relative: 'que q',
    condition: 'si',
    purpose: 'para',
    price: 'cuánto precio precios cuesta cuestan valen presupuesto',
    piece: 'unidad unidades ud uds pieza piezas',
    flavour: FLAVOURS,
  },
  contentWords: {
    praise: `${inflectStems(
      `ric riquísim delicios bonit precios lind hermos maravillos estupend fantástic famos buenísim
        sabros nuev fresc calentit divin magnífic hech madur`,
      'o a',
    )} tan recién buen buena excelente increíble espectacular artesanal`,
    container: `tarro lata saco cuña ovillo madeja bobina carrete ramo manojo hogaza tableta tarrina
      cartón brik envase pote vaso botellín garrafa estuche juego set pack pliego maceta trozo
      ración blíster malla bandeja lote kit aerosol bidón cubo cubeta galón garrafón cartucho
      ampolla pomo tira plancha hoja lámina atado mazo ramillete cabeza cono canasta cestita táper
      tupper vasito porción resma paca fardo costal bulto pieza tetrabrik bloque cajetilla`,
    generic: `planta vino cerveza café té queso libro juego disco vinilo perfume pintura carrete
      película`,
    variant: `negro/negra blanco/blanca rojo/roja amarillo/amarilla morado/morada dorado/dorada
      plateado/plateada azul verde gris marrón rosa beige marino xs xl xxl mini molido/molida
      entero/entera tinto/tinta rubio/rubia seco/seca liso/lisa corto/corta largo/larga dulce
      picante talla/talle tamaño color fresco/fresca`,
    standalone: `${FLAVOURS} miel leche mantequilla queso yogur huevo café té azúcar sal arroz
      harina pan vino cerveza ron aceite vinagre mostaza rosa flor cera arcilla carbón lana tela
      madera cuero algodón seda lino papel cristal vela jabón libro planta almohada móvil perro gato
      día noche verano invierno navidad mano cara cuerpo bebé casa masaje muestra agua amor viaje`,
    accessory: 'funda soporte correa cargador limpiador abridor dispensador molde',
    flavoured: `mermelada confitura jalea compota salsa sirope jarabe zumo jugo batido kombucha
      refresco licor yogur helado sorbete té infusión`,
    cake: 'tarta pastel torta bizcocho tortilla pizza',
    slice: 'trozo porción ración pedazo',
    produceUnit: `ramo manojo maceta malla bandeja saco atado mazo ramillete cabeza canasta`,
    pair: `tijeras gafas pantalones vaqueros zapatillas zapatos botas sandalias guantes calcetines
      pendientes auriculares alicates pinzas medias alpargatas manoplas cordones plantillas aretes
      aros`,
    animal: 'perro perra gato gata conejo pájaro caballo pez hámster loro',
    recipient: `madre mamá padre papá hermano hermana mujer marido esposo esposa pareja novio novia
      hijo hija niño niña peque sobrino sobrina nieto nieta abuelo abuela tío tía suegra familia
      vecino amigo amiga invitado cumpleaños cumple navidad reyes boda fiesta desayuno comida cena
      merienda trabajo oficina cole casa`,
  },
  synonyms: `camiseta/playera/remera cuaderno/libreta bolígrafo/boli tarta/pastel zumo/jugo
    rayado/rayada/raya croissant/cruasán patata/papa chocolate/choco ecológico/ecológica/eco
    persona/pers`,
  pastTensePattern: /(?:(?<!antoj)ó|(?<![aeid]r)é)$/i,
  encliticPattern: /(?:me|te|nos|os|les?)(?:l[oa]s?)?$/,
  diminutives: [
    [/e?cit[oa]s?$/, 'e'],
    [/e?cit[oa]s?$/, ''],
    [/quit([oa])s?$/, 'c$1'],
    [/cit([oa])s?$/, 'z$1'],
    [/it([oa])s?$/, '$1'],
    [/it[oa]s?$/, 'e'],
    [/it[oa]s?$/, ''],
  ],
};
