import type { WordList } from '../wordScramble';

export const en: WordList = {
  study: `
    book page note desk poem word paper ruler chalk essay class atlas pencil lesson school
    eraser campus letter library science history teacher student chapter notebook language
    alphabet`,
  nature: `
    tree leaf rain moon star lake wave river cloud ocean beach earth grass forest flower garden
    meadow island valley rainbow blossom sunrise volcano mountain sunshine`,
  food: `
    rice soup cake plum milk bread apple lemon melon honey pasta mango orange banana carrot
    tomato cheese butter cherry pancake biscuit avocado pumpkin sandwich cinnamon broccoli`,
  home: `
    lamp sofa door bowl vase roof table chair clock spoon plate shelf towel pillow window candle
    mirror kettle carpet blanket kitchen curtain balcony armchair wardrobe`,
  animals: `
    bear duck frog swan deer lion horse panda otter whale tiger zebra koala rabbit turtle kitten
    parrot monkey dolphin penguin giraffe hamster elephant squirrel hedgehog flamingo`,
};
