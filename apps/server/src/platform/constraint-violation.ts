import { invalidField, type Phrase } from '@wayload/core';
import pg from 'pg';

/** Returns a rejection handler that rethrows a violation of `constraint` as an error of `field`. */
export function mapConstraintViolation(
  constraint: string,
  field: string,
  message: Phrase,
): (error: unknown) => never {
  return (error) => {
    const isViolation = error instanceof pg.DatabaseError && error.constraint === constraint;
    throw isViolation ? invalidField(field, message) : error;
  };
}
