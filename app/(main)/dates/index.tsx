export { AgendaScreen as default } from '../../../src/components/appointments/AgendaScreen';
