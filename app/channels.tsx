export { ChannelsScreen as default } from '@/components/channels/ChannelsScreen';
