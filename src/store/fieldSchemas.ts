import { number, string, type StringSchema } from 'yup';

export const idSchema = string()
  .required()
  .matches(/^[\w-]{1,64}$/);

export const timestampSchema = string().required().datetime();

export const photoUriSchema = string()
  .matches(/^photos\/[\w-]+\.\w+$/)
  .nullable()
  .defined();

export const latitudeSchema = number().required().min(-90).max(90);

export const longitudeSchema = number().required().min(-180).max(180);

export function createNameSchema(maximumLength: number): StringSchema<string> {
  return string().trim().required().max(maximumLength);
}
