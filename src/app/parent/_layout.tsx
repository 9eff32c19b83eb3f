export { ParentLayout as default } from '../../features/parent/parent-layout';
