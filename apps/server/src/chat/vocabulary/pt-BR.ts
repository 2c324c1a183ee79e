import { inflectStems, type Vocabulary } from './Vocabulary.ts';

const FLAVOURS = `chocolate cacau pimenta baunilha canela gengibre alho aveia oliva caramelo laranja
  limão maçã pera banana cereja morango framboesa pêssego ameixa manga figo uva melão abacaxi goiaba
  maracujá açaí coco abacate amêndoa noz amendoim pistache castanha cenoura tomate batata cebola
  abóbora milho espinafre cogumelo palmito frango carne presunto cordeiro salmão atum`;

export const portugueseVocabulary: Vocabulary = {
  tags: {
    want: `${inflectStems(
      'mand envi separ reserv guard prepar anot entreg arrum arranj embal providenci',
      'a e am em ar aria ariam',
    )} ${inflectStems(
      'encomend lev precis necessit desej solicit compr aceit peg reserv',
      'o ar amos aria arei ando',
    )} quer querem queríamos gostaríamos adoraria amaria qria peço pediria trazer traga trazem
      traria escolho provar testar garantir descola vê bora pedindo marca agenda agendar repor
      desce receber faria`,
    past: `comprou encomendei encomendou pediu recebemos chegaram ganhei comi mandou mandaram levei
      peguei vi`,
    hesitation: 'provavelmente possivelmente dúvida pensar deveria',
    other_time: 'ontem anteontem passada passado futuramente futuro normalmente geralmente costumo',
    adjunct: 'após desde durante entre perto pras pros pelos pelas nas num numa via p',
    article: 'seus suas teu tua estes estas aqueles aquelas deste desta',
    filler: `terça quinta sexta feira sábado domingo fds semana cedo manhã tarde hj urgente
      urgentemente urgência rápido rapidinho imediatamente novamente realmente finalmente quase
      mesmo mesma aqui lá ali aê daí assim te lhe nós gente tu cê podia poderiam podemos conseguem
      conseguiria favor favorzinho gentileza amigo amg querida querido moço pessoal mano senhor
      senhora tava estava estamos vão ia será serão seriam endereço sempre embrulhado embrulhada
      junto cá estar acho seguinte viu parceiro chefe amore perguntar puder pudesse`,
  },
  functionWords: {
    please: 'favor porfavor favorzinho gentileza pfv pfvr pf',
    need: 'preciso precisa precisamos',
    copula: 'são tá era eram foi foram estão estavam ficou ficaram acabou acabaram',
    possessive: 'meu minha meus minhas nosso nossa nossos nossas',
    clauseOpener: 'que q porque pq pois quando como',
    relative: 'que q',
    condition: 'se caso',
    purpose: 'para pra p',
    price: 'quanto qto preço preços valor custa custam orçamento',
    piece: 'unidade unidades un und unid peça peças',
    flavour: FLAVOURS,
  },
  contentWords: {
    praise: `${inflectStems(
      'delicios gostos maravilhos lind bonit fof famos nov fresc gelad caprichad divin ótim bel madur',
      'o a',
    )} boa quentinho quentinha excelente incrível artesanal top`,
    container: `pote lata saco copo novelo meada carretel maço buquê tablete bandeja embalagem galão
      bisnaga cartela estojo jogo kit folha porção vaso muda pé marmita balde bombona garrafão
      cartucho ampola bloco resma cone cabeça penca cacho blister cumbuca tigela sacola latão`,
    generic: `planta vinho cerveja café chá queijo livro jogo disco vinil perfume filme`,
    variant: `preto/preta branco/branca vermelho/vermelha amarelo/amarela roxo/roxa dourado/dourada
      prateado/prateada azul verde cinza rosa marrom bege marinho pp gg xg xl mini moído/moída
      inteiro/inteira claro/clara escuro/escura seco/seca liso/lisa curto/curta longo/longa picante
      tamanho cor fresco/fresca`,
    standalone: `${FLAVOURS} mel leite manteiga queijo iogurte ovo café chá açúcar sal arroz farinha
      pão vinho cerveja óleo azeite vinagre mostarda rosa flor cera argila carvão lã lona madeira
      couro algodão seda linho papel vela sabonete livro planta travesseiro celular cão gato dia
      noite verão inverno natal mão rosto corpo bebê casa massagem amostra água amor viagem`,
    accessory: 'capa capinha suporte porta carregador limpador abridor',
    flavoured: `geleia doce compota molho xarope suco polpa kombucha refrigerante licor iogurte
      sorvete picolé chá`,
    cake: 'bolo torta pudim quiche pizza',
    slice: 'porção pedaço fatia',
    produceUnit: `maço buquê bandeja vaso muda pé caixa saco cabeça penca cacho`,
    pair: `óculos sapatos botas sandálias luvas brincos fones meias chinelos sapatilhas tamancos
      rasteirinhas argolas alianças palmilhas cadarços baquetas`,
    animal: 'cão cachorra gato gata coelho pássaro cavalo peixe hamster calopsita',
    recipient: `mãe pai irmão irmã mulher marido esposo esposa namorado namorada filho filha
      sobrinho sobrinha neto neta avó vó tio tia sogra família vizinho vizinha amigo amiga visita
      aniversário natal páscoa casamento festa almoço janta lanche trabalho escritório escola casa
      viagem`,
  },
  synonyms: `biscoito/bolacha refrigerante/refri cão/cães/cachorro shampoo/xampu 
    strogonoff/estrogonofe/strogonofe muçarela/mussarela/mozarela mandioca/aipim/macaxeira
    tangerina/mexerica/bergamota cerveja/breja hambúrguer/burger`,
  diminutives: [
    [/e?zinh[oa]s?$/, ''],
    [/zinh[oa](s?)$/, '$1'],
    [/quinh([oa])s?$/, 'c$1'],
    [/inh([oa])s?$/, '$1'],
    [/inh[oa]s?$/, 'e'],
  ],
};
