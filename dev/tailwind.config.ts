export { default } from '../packages/app/tailwind.config'
