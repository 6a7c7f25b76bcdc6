import escape from 'lodash/escape';

/** Markup that is safe to embed. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null) return '';
  if (typeof value !== 'object') return escape(String(value));
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string. `false` and `null` render nothing. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: strings.reduce((markup, text, index) => markup + renderValue(values[index - 1]) + text),
  };
}
