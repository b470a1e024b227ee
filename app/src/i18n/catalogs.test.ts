import { LANGUAGES } from '@crypto-news/core/api/common';
import { catalogs } from './catalogs';
import { i18n } from './i18n';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

function flatten(node, path = []) {
  if (typeof node === 'string') return { [path.join('.')]: node };
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) => flatten(child, [...path, key])),
  );
}

/** Forms such as Arabic's dual say the number in words, so only `_other` must show the count. */
function variables(key, text) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
  const mayOmitCount = PLURAL_FORM.test(key) && !key.endsWith('_other');
  return [...new Set(names)].filter((name) => !(mayOmitCount && name === 'count')).sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;

  test.each(Object.keys(catalogs.en))('%s has every key, plural form and variable', (namespace) => {
    const english = flatten(catalogs.en[namespace]);
    const expected = Object.keys(english).flatMap((key) => {
      if (!PLURAL_FORM.test(key)) return [[key, variables(key, english[key])]];
      const stem = key.replace(PLURAL_FORM, '');
      const model = english[`${stem}_other`];
      return forms.map((form) => [`${stem}_${form}`, variables(`${stem}_${form}`, model)]);
    });
    const actual = Object.entries(flatten(catalogs[language][namespace]))
      .filter(([, text]) => text.trim() !== '')
      .map(([key, text]) => [key, variables(key, text)]);

    expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
  });
});

test('what people type stays text', () => {
  const name = '<b>$t(close) & {{count}}</b>';
  expect(i18n.t('choice', { label: 'Name', value: name })).toBe(`Name: ${name}`);
});
