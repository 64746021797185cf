import type { WordList } from '../wordScramble';

export const it: WordList = {
  study: `
    aula nota arte tema libro penna carta gesso banco scuola matita classe pagina poesia musica
    storia lezione scienza lettura lavagna chimica quaderno capitolo alfabeto`,
  nature: `
    luna sole mare lago neve onda fiore cielo fiume bosco isola prato vento albero nuvola stella
    foglia pioggia vulcano collina cascata montagna giardino tramonto spiaggia`,
  food: `
    pane riso mela noce pasta pizza miele latte torta pesca limone melone banana carota gelato
    fragola arancia risotto lasagna pomodoro biscotto ciliegia basilico nocciola`,
  home: `
    vaso casa sedia letto porta tazza forno tetto tavolo divano cucina piatto chiave lampada
    cuscino coperta candela tappeto balcone armadio finestra specchio orologio poltrona`,
  animals: `
    cane orso rana gufo lupo gatto leone tigre zebra panda cigno volpe balena anatra pecora
    lontra riccio cavallo delfino giraffa criceto coniglio farfalla elefante pinguino`,
};
