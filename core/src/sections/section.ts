import { z } from 'zod';

const MAX_SECTION_COUNT = 5000;

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

const sectionSchema = z.object({
  id: z.string().min(1),
  road: z.string().min(1),
  direction: z.string(),
  startName: z.string(),
  endName: z.string(),
  startLat: latitudeSchema,
  startLon: longitudeSchema,
  endLat: latitudeSchema,
  endLon: longitudeSchema,
  /** `[lat, lon]` vertices in driving order. */
  path: z.array(z.tuple([latitudeSchema, longitudeSchema])).min(2),
  lengthM: z.number().positive(),
  limitKmh: z.number().positive(),
  active: z.boolean(),
  updatedAt: z.union([z.iso.datetime({ offset: true }), z.iso.date()]),
  /** True when the gantry positions rest on a single source. */
  positionUnverified: z.boolean().optional(),
});

/** The body of `GET /sections`. Unknown fields are ignored. */
export const sectionsPayloadSchema = z.object({
  version: z.int().nonnegative(),
  sections: z.array(sectionSchema).min(1).max(MAX_SECTION_COUNT),
});

export type Section = z.infer<typeof sectionSchema>;
export type SectionsPayload = z.infer<typeof sectionsPayloadSchema>;
