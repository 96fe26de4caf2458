import { assertDeleteConfirmed } from './assertDeleteConfirmed';
import { getIssue } from '../../test/support/getIssue';

describe('assertDeleteConfirmed', () => {
  it.each(['DELETE', 'delete', ' Delete ', 'Delete. ', '«DELETE»', 'ＤＥＬＥＴＥ', 'удалить'])(
    'accepts "%s" in Russian',
    (text) => {
      expect(() => assertDeleteConfirmed(text, 'УДАЛИТЬ')).not.toThrow();
    },
  );

  it.each(['', '...', 'DELET', 'deleted', 'do not delete'])('rejects "%s"', (text) => {
    expect(getIssue(() => assertDeleteConfirmed(text, 'DELETE'))).toEqual({
      code: 'confirmationWordMismatch',
      confirmationWord: 'DELETE',
    });
  });
});
