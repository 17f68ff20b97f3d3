import type { SignInLanguage } from '../../src/core/backupApi/signIn';

export const PRODUCT_NAME = 'KML GPX Map Manager';

interface SignInTexts {
  subject: string;
  openLink: string;
  typeCode: string;
  validity: string;
  sameDevice: string;
  openApp: string;
  openWeb: string;
}

export const SIGN_IN_TEXTS: Record<SignInLanguage, SignInTexts> = {
  en: {
    subject: `Sign in to ${PRODUCT_NAME}`,
    openLink: 'Open this link on the device where you are signing in:',
    typeCode: 'Or type this code in the app:',
    validity: 'Either works once, for 15 minutes. If you did not ask to sign in, ignore this mail.',
    sameDevice: 'Signing in on another device? Type the code from the mail there instead.',
    openApp: 'Open in app',
    openWeb: 'Continue in this browser',
  },
  es: {
    subject: `Inicia sesión en ${PRODUCT_NAME}`,
    openLink: 'Abre este enlace en el dispositivo donde estás iniciando sesión:',
    typeCode: 'O escribe este código en la aplicación:',
    validity:
      'Sirven una sola vez, durante 15 minutos. Si no has pedido iniciar sesión, ignora este correo.',
    sameDevice: '¿Inicias sesión en otro dispositivo? Escribe allí el código del correo.',
    openApp: 'Abrir en la aplicación',
    openWeb: 'Continuar en este navegador',
  },
  lt: {
    subject: `Prisijungimas prie „${PRODUCT_NAME}“`,
    openLink: 'Atidarykite šią nuorodą įrenginyje, kuriame jungiatės:',
    typeCode: 'Arba įveskite šį kodą programėlėje:',
    validity:
      'Galioja vieną kartą, 15 minučių. Jei neprašėte prisijungti, nekreipkite dėmesio į šį laišką.',
    sameDevice: 'Jungiatės kitame įrenginyje? Įveskite jame kodą iš laiško.',
    openApp: 'Atidaryti programėlėje',
    openWeb: 'Tęsti šioje naršyklėje',
  },
  pl: {
    subject: `Logowanie do ${PRODUCT_NAME}`,
    openLink: 'Otwórz ten link na urządzeniu, na którym się logujesz:',
    typeCode: 'Albo wpisz ten kod w aplikacji:',
    validity: 'Działają jeden raz, przez 15 minut. Jeśli to nie Ty, zignoruj tę wiadomość.',
    sameDevice: 'Logujesz się na innym urządzeniu? Wpisz tam kod z wiadomości.',
    openApp: 'Otwórz w aplikacji',
    openWeb: 'Kontynuuj w tej przeglądarce',
  },
};
