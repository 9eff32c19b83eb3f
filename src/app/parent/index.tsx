export { StatisticsScreen as default } from '../../features/parent/statistics/statistics-screen';
