import type { Locale } from '../validations/account.schemas.js';
import type { Mail } from './context.js';

interface LoginMailText {
  title: string;
  instruction: string;
  footer: string;
}

const TEXT_BY_LOCALE: Record<Locale, LoginMailText> = {
  en: {
    title: 'Your Dogear code',
    instruction: 'Enter this code in Dogear to sign in. It works for 10 minutes.',
    footer: 'Didn’t ask for it? You can simply ignore this email.',
  },
  de: {
    title: 'Dein Dogear-Code',
    instruction: 'Gib diesen Code in Dogear ein, um dich anzumelden. Er gilt 10 Minuten.',
    footer: 'Du hast keinen Code angefordert? Dann kannst du diese E-Mail einfach ignorieren.',
  },
  es: {
    title: 'Tu código de Dogear',
    instruction: 'Escribe este código en Dogear para iniciar sesión. Vale durante 10 minutos.',
    footer: '¿No lo has pedido? Puedes ignorar este correo.',
  },
  fr: {
    title: 'Ton code Dogear',
    instruction: 'Saisis ce code dans Dogear pour te connecter. Il est valable 10 minutes.',
    footer: 'Tu ne l’as pas demandé\u00a0? Tu peux simplement ignorer cet e-mail.',
  },
  it: {
    title: 'Il tuo codice Dogear',
    instruction: 'Inserisci questo codice in Dogear per accedere. È valido per 10 minuti.',
    footer: 'Non l’hai richiesto? Puoi semplicemente ignorare questa email.',
  },
  pl: {
    title: 'Twój kod do Dogear',
    instruction: 'Wpisz ten kod w Dogear, aby się zalogować. Jest ważny przez 10 minut.',
    footer: 'To nie Twoja prośba? Możesz po prostu zignorować tę wiadomość.',
  },
  pt: {
    title: 'Seu código do Dogear',
    instruction: 'Digite este código no Dogear para entrar. Ele vale por 10 minutos.',
    footer: 'Não foi você que pediu? É só ignorar este e-mail.',
  },
};

export function createLoginMail(email: string, locale: Locale, code: string): Mail {
  const { title, instruction, footer } = TEXT_BY_LOCALE[locale];
  return {
    to: email,
    subject: `${code} · ${title}`,
    text: `${title}\n\n${code}\n\n${instruction}\n\n${footer}\n`,
    html: `<!doctype html>
<html lang="${locale}">
  <body style="margin:0;padding:32px 24px;background:#f7f2e9;color:#2e2a25;font:16px/1.5 sans-serif">
    <h1 style="margin:0;font:24px Georgia,serif">${title}</h1>
    <p style="margin:24px 0;font-size:36px;font-weight:700;letter-spacing:6px">${code}</p>
    <p>${instruction}</p>
    <p style="color:#655d53;font-size:14px">${footer}</p>
  </body>
</html>`,
  };
}
