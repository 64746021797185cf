import { listMemberNames } from './listMemberNames';

it('numbers a member without a name', () => {
  expect(listMemberNames(['Mia', ' '], 'Housemate')).toEqual(['Mia', 'Housemate 2']);
});

it('numbers a member whose name an earlier member has', () => {
  expect(listMemberNames(['Mia', 'Jo', 'Mia'], 'Housemate')).toEqual(['Mia', 'Jo', 'Mia 3']);
});
