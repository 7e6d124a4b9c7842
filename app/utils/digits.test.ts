import { extractDigits } from './digits';

it.each(['Code: 490-207\n', '٤٩٠٢٠٧', '۴۹۰۲۰۷', '४९०२०७', '৪৯০২০৭', '４９０２０７'])(
  'extracts 490207 from %j',
  (text) => {
    expect(extractDigits(text)).toBe('490207');
  },
);
