import type { Vocabulary } from './Vocabulary.ts';
import { inflectStems } from './wordLists.ts';

export const portugueseVocabulary: Vocabulary = {
  requestVerbs: `${inflectStems(
    `mand envi separ reserv guard prepar anot entreg encomend lev precis necessit desej solicit
      compr arrum arranj aceit peg embal providenci`,
    'o a e am em ar aria ariam ando',
  )} quer querem queríamos gostaríamos qria peço trazer traga trazem traria escolho provar garantir
    descola vê bora pedindo marca agenda`,
  needVerbs: 'preciso precisa precisamos',
  pleaseWords: 'favor porfavor favorzinho gentileza pfv pfvr pf',
  pastVerbs: `comprou encomendei encomendou pediu recebemos chegaram
    ganhei comi mandou mandaram`,
  hedges: `ontem anteontem passada passado provavelmente possivelmente futuramente futuro
    normalmente geralmente costumo quase ia caso`,
  neutralWords: `terça quinta sexta feira sábado domingo fds semana cedo manhã tarde hj amanha
    urgente urgentemente urgência rápido rapidinho imediatamente novamente realmente finalmente
    mesmo mesma aqui lá ali aê daí assim te lhe nós gente tu cê podia poderiam podemos conseguem
    conseguiria favor favorzinho gentileza amigo amg querida querido moço flor pessoal mano senhor
    senhora tava estava estamos vão será serão seriam endereço sempre embrulhado embrulhada junto
    cá estar`,
  praiseWords: `${inflectStems(
    `delicios gostos maravilhos lind bonit fof famos nov fresc fresquinh quentinh geladinh
      caprichad divin ótim bel`,
    'o a',
  )} boa excelente incrível artesanal top seus suas esses essas aqueles aquelas`,
  containers: `copo novelo meada carretel maço buquê tablete bandeja embalagem galão bisnaga cartela
    estojo jogo kit folha porção vaso muda`,
  foodContainers: 'pote lata bandeja maço buquê saco',
  genericNouns: 'planta vinho cerveja café chá queijo livro jogo disco vinil perfume',
  variants: `preto/preta branco/branca vermelho/vermelha amarelo/amarela roxo/roxa dourado/dourada
    prateado/prateada azul verde cinza marrom bege marinho pp gg xg xl moído/moída inteiro/inteira
    claro/clara escuro/escura seco/seca liso/lisa curto/curta longo/longa doce picante tamanho cor`,
  nounSynonyms: `biscoito/bolacha refrigerante/refri cão/cães/cachorro`,
  homophones: 's/z ss/c se/ce si/ci x/ch k/qu je/ge ji/gi',
  copulas: `são tá era eram foi foram estão estavam ficou ficaram acabou acabaram`,
  possessives: 'meu minha meus minhas',
  diminutives: [
    [/zinh[oa]s?$/, ''],
    [/quinh([oa])s?$/, 'c$1'],
    [/inh([oa])s?$/, '$1'],
    [/inh[oa]s?$/, 'e'],
  ],
};
