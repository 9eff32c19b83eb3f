export { CertificatesScreen as default } from '../../features/certificates/certificates-screen';
