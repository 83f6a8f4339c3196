export { shareFile } from '../../media/files/shareFile';
