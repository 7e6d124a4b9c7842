import { base64 } from '@scure/base';

import type { Photo } from '../app/services';

/** A 240 x 240 PNG of a head and shoulders. */
const PORTRAIT_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAPAAAADwCAMAAAAJixmgAAAADFBMVEXa6f2yyOiRrdZ8nMsULRtnAAADrUlEQVR42u2d0ZarIAxFBf7/n2+L0463oxU04STk7Ic+d6+TBKtIl4UQQgghhBBCCCGEEEIIIYQQQgghhBBCCCGEEEIIIS2kJeVccik555QS+usoyz48S6kfPzzU86zSW89PMvrLiZPKGVPlfK47VcxtutOk3K47h3Lu8nVf133xVmHXIffGuyr7DfmKrueyvurrdHb1t+82Y4fGd3wdVnW6NK8cV/Vd3QdohdG+rqr6dj07M741oDe4aWMhXzeLk0xB+ylqqYJ2U9SCvi7WJsmAXUQs6usgYtmAHUQs7Gt/UEsLW49Ybg1+g1b6inQHF+uXWwoB2+5iBV/bNR1NWKGFi+k5rdHCpptYxddyTVN4cmGdmWV4aoUT1hnShsd0PGElY7PCSgHbHdMUnl043tCiMIUvYfZK6/7Gjn3QXsfCSgmjvY6h8OzC4e5pqTSx6UcPKgmHE0ZLfUOjiS0HrBGx6RaO93xYYU7bDlihptFCZ0jXtPWA4+3TircTL9xeS9HbAB4CjrdfWrCL0SajjX0U9JNob7UIGaMluojme9/YUz1X7q7GfgbWm2i+txYn9He/yNU9H+7699c4mO+V0eX7HI8l3EktS9/sch9vr7L/eH9oq+tpdJ+cpmz8AcMVDlfl/LCdT7eyt0rlaW1/rXMNO8+vSgghhBBCCCGNpPT6rbSeh//8H4BJfzGl+ls4V80/NwAm+yuA1PYEIjs+Z3nD+icW7fhOOpc+W9f389KNp4cOi/v27jRfMcfaxdM4lGeJWfaFS/vNLH7Qg23lYK/iab1Na/VqRE23mJxeWq/Dv5XRgv+TrlxCdmIpZH1bW8Zahw59YqSs9YazzZC1zrLYzxhvPFK3KqPzHeyLvtQcrVsBljXEF1jVGF9YxsPbd0OsfAtkeULmC8kY7DvcGK072nj09dUeI1cnC74jjdED68WoUW3Fd5gxWnPDEF8bDbwyoo3tFPSTAUWNVvwgmq+6sa2CLvpdjPbbQdXX0oR+oZmxuYKuKE5qtNoBwQJWjBgtdoiSr8WJtaI0t9BaX1DxtdrBT1S6GC31lWABq0SMVjohWMAKEdtdk1bEVya00CnBAhaP2L6wbMTWR1aRfoLqIGDZmkbLNBFOWLCmPVS0qDBapREKX8XBolQRq2kfLSy4MIUTRos0E01YKmEvM0tsanlpYbGI0RrDhf0kLDS1wgmjLUYL+xnSQmOawoYJJyyyLjka0jKvrTkSDpewjDBaogsKU5jCFJ5rSv8DcjXVCXPwLMoAAAAASUVORK5CYII=';

/** Returns a photo whose file content is `contentBase64`, which need not be a valid image. */
export function createFakePhoto(contentBase64: string = PORTRAIT_BASE64): Photo {
  return {
    uri: `data:image/png;base64,${contentBase64}`,
    appendTo(formData, fieldName) {
      const content = Uint8Array.from(base64.decode(contentBase64));
      formData.append(fieldName, new Blob([content], { type: 'image/png' }), 'photo.png');
    },
  };
}
