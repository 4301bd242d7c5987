export { SensorImportScreen as default } from '@/screens/sensor-import/SensorImportScreen'
