import de from '../locales/de.json';
import en from '../locales/en.json';
import es from '../locales/es.json';
import fr from '../locales/fr.json';
import pl from '../locales/pl.json';
import uk from '../locales/uk.json';

export const resources = { en, uk, pl, fr, de, es };
