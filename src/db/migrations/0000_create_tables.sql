CREATE TABLE `appointments` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`title` text NOT NULL,
	`startsAt` integer NOT NULL,
	`location` text,
	`clinician` text,
	`notes` text,
	`status` text NOT NULL,
	`seriesId` text,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `appointments_syncState` ON `appointments` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE INDEX `appointments_startsAt` ON `appointments` (`ownerId`,`startsAt`);--> statement-breakpoint
CREATE INDEX `appointments_seriesId` ON `appointments` (`ownerId`,`seriesId`,`startsAt`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`parentType` text NOT NULL,
	`parentId` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`fileName` text NOT NULL,
	`mimeType` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`durationSec` integer,
	`waveform` text,
	`contentSha256` text NOT NULL,
	`uploadState` text NOT NULL,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `attachments_syncState` ON `attachments` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE INDEX `attachments_parentId` ON `attachments` (`ownerId`,`parentId`,`createdAt`);--> statement-breakpoint
CREATE INDEX `attachments_createdAt` ON `attachments` (`ownerId`,`createdAt`);--> statement-breakpoint
CREATE INDEX `attachments_kind` ON `attachments` (`ownerId`,`kind`,`createdAt`);--> statement-breakpoint
CREATE INDEX `attachments_uploadState` ON `attachments` (`uploadState`,`syncState`);--> statement-breakpoint
CREATE TABLE `benefitAnswers` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`country` text,
	`region` text,
	`age` integer,
	`workStatus` text,
	`careNeeds` text,
	`incomeBand` text,
	`isCarer` integer NOT NULL,
	`followUps` text NOT NULL,
	`answeredAt` integer NOT NULL,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `benefitAnswers_syncState` ON `benefitAnswers` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE TABLE `conditions` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`label` text NOT NULL,
	`code` text,
	`since` text,
	`notes` text,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `conditions_syncState` ON `conditions` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE TABLE `conflictCopies` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`recordTable` text NOT NULL,
	`recordId` text NOT NULL,
	`recordUpdatedAt` integer NOT NULL,
	`recordContent` text,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `conflictCopies_syncState` ON `conflictCopies` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE TABLE `doseLogs` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`medicationId` text NOT NULL,
	`scheduledDate` text NOT NULL,
	`scheduledTime` text,
	`takenAt` integer,
	`status` text NOT NULL,
	`dose` text NOT NULL,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `doseLogs_syncState` ON `doseLogs` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE INDEX `doseLogs_scheduledDate` ON `doseLogs` (`ownerId`,`scheduledDate`);--> statement-breakpoint
CREATE INDEX `doseLogs_medicationId` ON `doseLogs` (`ownerId`,`medicationId`,`scheduledDate`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`ownerId` text NOT NULL,
	`tableName` text NOT NULL,
	`key` text NOT NULL,
	`recordId` text NOT NULL,
	`formValues` text NOT NULL,
	`baseContent` text,
	`updatedAt` integer NOT NULL,
	PRIMARY KEY(`ownerId`, `tableName`, `key`)
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`trackerId` text NOT NULL,
	`recordedAt` integer NOT NULL,
	`valueType` text NOT NULL,
	`value` real,
	`choice` text,
	`seizureDurationSec` integer,
	`seizureType` text,
	`witnessed` integer,
	`rescueMedicationGiven` integer,
	`note` text,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `entries_syncState` ON `entries` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE INDEX `entries_trackerId` ON `entries` (`ownerId`,`trackerId`,`recordedAt`);--> statement-breakpoint
CREATE TABLE `localFiles` (
	`path` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`attachmentId` text NOT NULL,
	`origin` text NOT NULL,
	`lastUsedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `localFiles_origin` ON `localFiles` (`origin`,`lastUsedAt`);--> statement-breakpoint
CREATE TABLE `localSettings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `medications` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`name` text NOT NULL,
	`phases` text NOT NULL,
	`asNeeded` integer NOT NULL,
	`instructions` text,
	`active` integer NOT NULL,
	`stoppedAt` integer,
	`untrackedDoses` text,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `medications_syncState` ON `medications` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE INDEX `medications_finalEndDate` ON `medications` (`ownerId`,(phases ->> '$[#-1].endDate'));--> statement-breakpoint
CREATE TABLE `carers` (
	`id` text PRIMARY KEY NOT NULL,
	`displayName` text
);
--> statement-breakpoint
CREATE TABLE `pullPositions` (
	`ownerId` text PRIMARY KEY NOT NULL,
	`cursor` integer NOT NULL,
	`epoch` text NOT NULL,
	`grantVersion` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sharedPatients` (
	`id` text PRIMARY KEY NOT NULL,
	`displayName` text,
	`areas` text NOT NULL,
	`permission` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`displayName` text,
	`role` text NOT NULL,
	`diagnosisText` text,
	`diagnosisCode` text,
	`diagnosisDate` text,
	`tumourType` text,
	`birthYear` integer,
	`country` text,
	`timeZone` text NOT NULL,
	`trialDetails` text,
	`careTeamName` text,
	`careTeamPhone` text,
	`allergies` text,
	`seizurePlan` text,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `profiles_syncState` ON `profiles` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE TABLE `questions` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`text` text NOT NULL,
	`answered` integer NOT NULL,
	`answer` text,
	`appointmentId` text,
	`parentType` text,
	`parentId` text,
	`trialId` text,
	`sortOrder` real NOT NULL,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `questions_syncState` ON `questions` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE INDEX `questions_answered` ON `questions` (`ownerId`,`answered`,`createdAt`);--> statement-breakpoint
CREATE INDEX `questions_appointmentId` ON `questions` (`ownerId`,`appointmentId`,`sortOrder`);--> statement-breakpoint
CREATE INDEX `questions_parentId` ON `questions` (`ownerId`,`parentId`);--> statement-breakpoint
CREATE TABLE `recordings` (
	`takeName` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`parentType` text NOT NULL,
	`parentId` text NOT NULL,
	`title` text NOT NULL,
	`savedPartCount` integer NOT NULL,
	`cursor` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `savedTrials` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`trialId` text NOT NULL,
	`title` text NOT NULL,
	`savedAt` integer NOT NULL,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `savedTrials_syncState` ON `savedTrials` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE TABLE `searchDocuments` (
	`id` integer PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`tableName` text NOT NULL,
	`recordId` text NOT NULL,
	`priority` integer NOT NULL,
	`occurredAt` integer NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`terms` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `searchDocuments_recordId` ON `searchDocuments` (`recordId`,`ownerId`,`tableName`);--> statement-breakpoint
CREATE INDEX `searchDocuments_order` ON `searchDocuments` (`ownerId`,`priority`,`occurredAt`);--> statement-breakpoint
CREATE TABLE `searchTerms` (
	`term` text NOT NULL,
	`documentId` integer NOT NULL,
	PRIMARY KEY(`term`, `documentId`)
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`tableName` text NOT NULL,
	PRIMARY KEY(`ownerId`, `tableName`, `id`)
);
--> statement-breakpoint
CREATE INDEX `tombstones_syncState` ON `tombstones` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE TABLE `trackers` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`unit` text,
	`choices` text,
	`builtIn` text NOT NULL,
	`reminderTime` text,
	`archived` integer NOT NULL,
	`higherIsBetter` integer,
	`lowLabel` text,
	`highLabel` text,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `trackers_syncState` ON `trackers` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE TABLE `treatments` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text,
	`notes` text,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `treatments_syncState` ON `treatments` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE INDEX `treatments_startDate` ON `treatments` (`ownerId`,`startDate`);--> statement-breakpoint
CREATE TABLE `wearableSamples` (
	`ownerId` text NOT NULL,
	`id` text NOT NULL,
	`authorId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`deviceId` text NOT NULL,
	`versions` text NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`source` text NOT NULL,
	`metric` text NOT NULL,
	`date` text NOT NULL,
	`value` real NOT NULL,
	PRIMARY KEY(`ownerId`, `id`)
);
--> statement-breakpoint
CREATE INDEX `wearableSamples_syncState` ON `wearableSamples` (`syncState`,`ownerId`);--> statement-breakpoint
CREATE INDEX `wearableSamples_metric` ON `wearableSamples` (`ownerId`,`metric`,`date`);