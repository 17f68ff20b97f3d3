export { MailLinkScreen as default } from '@features/backup/MailLinkScreen';
