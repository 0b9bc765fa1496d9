import de from '@/src/shared/i18n/de/coaching.json';
import es from '@/src/shared/i18n/es/coaching.json';
import fr from '@/src/shared/i18n/fr/coaching.json';
import it from '@/src/shared/i18n/it/coaching.json';
import nl from '@/src/shared/i18n/nl/coaching.json';
import pl from '@/src/shared/i18n/pl/coaching.json';
import pt from '@/src/shared/i18n/pt/coaching.json';

/** Only the coaching namespace, which the patient hears or reads, is translated. */
export const coachingTranslations = {
  de: { coaching: de },
  es: { coaching: es },
  fr: { coaching: fr },
  it: { coaching: it },
  nl: { coaching: nl },
  pl: { coaching: pl },
  pt: { coaching: pt },
};
