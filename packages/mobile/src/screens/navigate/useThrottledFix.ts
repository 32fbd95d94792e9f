export * from '../../hooks/store/useThrottledFix';
