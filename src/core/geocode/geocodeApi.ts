import { z } from 'zod';

export const MAX_QUERY_LENGTH = 200;
export const MAX_ADDRESS_MATCHES = 10;

/** `GET /geocode?q=`. It needs no sign-in, and the query is all that is sent. */
export const geocodeQuerySchema = z.object({ q: z.string().trim().min(1).max(MAX_QUERY_LENGTH) });

export const addressMatchSchema = z.object({
  /** The place itself, such as "Kaunas". */
  name: z.string(),
  /** Where it lies, such as "Lithuania". May be empty. */
  detail: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const geocodeAnswerSchema = z.object({
  /** Best first. */
  results: z.array(addressMatchSchema),
  /** The data's credit, to be shown with the results. */
  attribution: z.string(),
});

export type AddressMatch = z.infer<typeof addressMatchSchema>;
export type GeocodeAnswer = z.infer<typeof geocodeAnswerSchema>;
