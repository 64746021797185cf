import type { WordList } from '../wordScramble';

export const pt: WordList = {
  study: `
    aula mapa nota arte livro lápis papel régua poema letra turma escola caneta música página
    física estojo caderno ciência leitura mochila química história alfabeto capítulo`,
  nature: `
    flor lago ilha onda neve praia nuvem chuva folha vento campo árvore jardim oceano vulcão
    colina estrela planeta semente floresta montanha natureza paisagem`,
  food: `
    sopa bolo caju maçã café arroz leite limão melão manga queijo banana tomate feijão cereja
    pipoca laranja morango cenoura abacaxi sorvete biscoito melancia maracujá`,
  home: `
    mesa sofá cama copo vaso porta prato chave forno garfo janela tapete toalha colher xícara
    cadeira espelho cozinha cortina relógio varanda almofada cobertor poltrona`,
  animals: `
    gato pato sapo leão urso tigre zebra panda cisne arara coelho cavalo baleia girafa coruja
    tucano abelha pinguim esquilo formiga elefante golfinho cachorro capivara`,
};
