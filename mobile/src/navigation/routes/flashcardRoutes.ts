export const flashcardRoutes = {};
