// Extracts comparable method signatures from generated TurboModule specs and from their implementations.

import { findCaptures } from './project';

/** Converts "@Nullable String token" to "String?", and "double count" to "Double". */
function convertToKotlinType(javaParameter: string): string {
  const [javaType] = javaParameter.trim().split(' ').slice(-2);
  const suffix = javaParameter.includes('@Nullable') ? '?' : '';
  return `${javaType[0].toUpperCase()}${javaType.slice(1)}${suffix}`;
}

/** Returns the abstract methods with Kotlin parameter types, for example "start(Double)". */
export function getJavaSpecSignatures(source: string): string[] {
  return [...source.matchAll(/public abstract \w+ (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameterList]) => {
      const types = parameterList
        .split(',')
        .filter(Boolean)
        .map(convertToKotlinType);
      return `${name}(${types.join(', ')})`;
    }
  );
}

export function getKotlinOverrideSignatures(source: string): string[] {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameterList]) => {
      const types = findCaptures(parameterList, /: ([\w?]+)/g);
      return `${name}(${types.join(', ')})`;
    }
  );
}

/** Returns the instance method declarations or definitions, with normalized whitespace. */
export function getObjectiveCSignatures(source: string): string[] {
  return findCaptures(source, /^- ([^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim()
  );
}
