import { correctionDraftSchema, createCorrectionDraft } from './CorrectionDraft';

const DRAFT = { ...createCorrectionDraft(null, 'it’s—mine'), user: 'o’brien' };
const EXPECTED_CREDENTIALS = { user: "o'brien", password: "it's--mine" };

test('saves the credentials without smart punctuation', () => {
  expect(correctionDraftSchema.cast(DRAFT)).toMatchObject(EXPECTED_CREDENTIALS);
});

test('a subset of the schema also folds the credentials', () => {
  expect(correctionDraftSchema.pick(['user', 'password']).cast(DRAFT)).toMatchObject(
    EXPECTED_CREDENTIALS,
  );
});
