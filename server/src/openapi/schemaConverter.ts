import * as core from '@cleartide/core';
import { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;
export type SchemaConverter = ReturnType<typeof createSchemaConverter>;

/** `input` describes what a caller may send, and `output` the value after parsing. */
type Direction = 'input' | 'output';

export function capitalize(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Each object schema that core exports is a component: `alertSchema` is named `Alert`. */
const SHARED_SCHEMA_NAMES = new Map<unknown, string>(
  Object.entries(core)
    .filter(
      ([, value]) =>
        value instanceof z.ZodObject ||
        (value instanceof z.ZodPipe && value.in instanceof z.ZodObject)
    )
    .map(([exportName, schema]) => [schema, capitalize(exportName.replace(/Schema$/, ''))])
);

/** The two directions of one schema differ in defaults and extra fields, so each has its own name. */
function findComponentName(schema: unknown, direction: Direction): string | undefined {
  const name = SHARED_SCHEMA_NAMES.get(schema);
  return direction === 'input' ? name?.replace(/(Input)?$/, 'Input') : name;
}

/** Converts zod schemas to JSON Schema, and collects the shared ones that they use in `components`. */
export function createSchemaConverter() {
  const components: Record<string, JsonSchema> = {};

  function findReference(schema: z.core.$ZodType, direction: Direction): JsonSchema | undefined {
    const name = findComponentName(schema, direction);
    if (!name) return undefined;
    components[name] ??= expandSchema(schema, direction);
    return { $ref: `#/components/schemas/${name}` };
  }

  /** Writes `schema` out in full, with references for the shared schemas within it. */
  function expandSchema(schema: z.core.$ZodType, direction: Direction): JsonSchema {
    const { $schema, ...expanded } = z.toJSONSchema(schema, {
      io: direction,
      // A custom type, such as an upload, states its JSON Schema with `.meta()`.
      unrepresentable: 'any',
      override({ zodSchema, jsonSchema }) {
        const reference = zodSchema === schema ? undefined : findReference(zodSchema, direction);
        if (!reference) return;
        for (const keyword of Object.keys(jsonSchema)) delete jsonSchema[keyword];
        Object.assign(jsonSchema, reference);
      },
    });
    return expanded;
  }

  function convertSchema(schema: z.core.$ZodType, direction: Direction): JsonSchema {
    return findReference(schema, direction) ?? expandSchema(schema, direction);
  }

  return { components, convertSchema, expandSchema };
}
