import type Joi from 'joi';

export interface Kind<Body> {
  schema: Joi.ObjectSchema<Body>;
  /** For kinds whose id follows from the body, so that every device writes the same record. */
  keyOf?(body: Body): string;
}
