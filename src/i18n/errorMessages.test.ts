import { ApiError } from '../lib/apiError';
import { getErrorMessage, getFieldErrorMessages } from './errorMessages';
import { en } from './locales/en';

it('reports a missing response as an unreachable server', () => {
  expect(getErrorMessage(new ApiError(null, { code: 'network_error' }))).toBe(
    "Can't reach the server, try again",
  );
});

it('prefers the message of the error code', () => {
  expect(getErrorMessage(new ApiError(409, { code: 'version_conflict' }))).toBe(
    en.common.errors.version_conflict,
  );
});

it("falls back to the status instead of the server's technical message", () => {
  const error = new ApiError(403, { code: 'unlisted_code', message: 'role must be admin' });

  expect(getErrorMessage(error)).toBe(en.common.statusErrors[403]);
});

it('translates the code of each invalid field', () => {
  const error = new ApiError(400, { code: 'invalid_input', fields: { title: 'too_big' } });

  expect(getFieldErrorMessages(error)).toEqual({ title: en.common.errors.too_big });
});

it('defines each error code in one area only', () => {
  const codes = Object.values(en).flatMap((area) => ('errors' in area ? Object.keys(area.errors) : []));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
