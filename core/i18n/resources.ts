import de from '../locales/de';
import en from '../locales/en';
import es from '../locales/es';
import fr from '../locales/fr';
import pl from '../locales/pl';
import uk from '../locales/uk';

export const resources = { en, uk, pl, fr, de, es };
