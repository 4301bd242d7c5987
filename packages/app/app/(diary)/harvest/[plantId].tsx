export { HarvestRecordScreen as default } from '@/screens/harvest-record/HarvestRecordScreen'
