/** The result of an operation that can be refused. `error` is text for the user. */
export type Outcome<T = void> = Success<T> | Failure;

interface Success<T> {
  isOk: true;
  value: T;
}

export interface Failure {
  isOk: false;
  error: string;
}

export const SUCCESS: Outcome = { isOk: true, value: undefined };

export const createSuccess = <T>(value: T): Success<T> => ({
  isOk: true,
  value,
});

export const createFailure = (error: string): Failure => ({
  isOk: false,
  error,
});
