import type { WordList } from '../wordScramble';

export const fr: WordList = {
  study: `
    page note livre stylo règle craie école poème leçon atlas cahier crayon classe papier lettre
    chimie science lecture musique trousse histoire chapitre alphabet cartable`,
  nature: `
    lune ciel vent rose arbre fleur nuage plage forêt pluie neige océan soleil étoile jardin
    vallée volcan rivière prairie feuille cascade colline montagne ruisseau`,
  food: `
    pain miel lait noix kiwi pomme poire soupe melon crêpe tarte citron fraise banane tomate
    cerise gâteau orange fromage carotte abricot biscuit chocolat baguette noisette`,
  home: `
    vase toit four table lampe porte tasse tapis salon chaise miroir bougie canapé rideau balcon
    fenêtre cuisine coussin armoire étagère oreiller assiette fauteuil cuillère`,
  animals: `
    chat lion ours cerf loup chien lapin tigre zèbre panda cygne hibou cheval canard tortue
    renard girafe loutre dauphin baleine abeille éléphant papillon écureuil hérisson`,
};
