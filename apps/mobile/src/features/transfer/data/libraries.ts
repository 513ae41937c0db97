// One entry for all that loads on use: the bundler puts what two such entries share in the first load.
export * from '@entitybook/core/transfer/calendar';
export * from '@entitybook/core/transfer/ocf';
export * from '@entitybook/core/transfer/reports';
export * from '@entitybook/core/transfer/tables';
