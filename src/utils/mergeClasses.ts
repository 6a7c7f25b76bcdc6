import { extendTailwindMerge } from 'tailwind-merge';

/** Joins class names, the last of a conflict winning. Every `font-*` class names a family here. */
export const mergeClasses = extendTailwindMerge({
  override: { classGroups: { 'font-weight': [] } },
});
