CREATE TABLE `Assessment` (
	`id` text NOT NULL,
	`scaleId` text NOT NULL,
	`roundId` text NOT NULL,
	`studentId` text NOT NULL,
	`criterionId` text NOT NULL,
	`levelId` text,
	`updatedAt` integer NOT NULL,
	PRIMARY KEY(`roundId`, `studentId`, `criterionId`),
	FOREIGN KEY (`studentId`) REFERENCES `Student`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`scaleId`,`roundId`) REFERENCES `Round`(`scaleId`,`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`scaleId`,`criterionId`) REFERENCES `Criterion`(`scaleId`,`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`criterionId`,`levelId`) REFERENCES `Level`(`criterionId`,`id`) ON UPDATE no action ON DELETE cascade
);

CREATE INDEX `Assessment_student` ON `Assessment` (`studentId`);
CREATE INDEX `Assessment_criterion` ON `Assessment` (`criterionId`);
CREATE TABLE `Attendance` (
	`studentId` text NOT NULL,
	`date` text NOT NULL,
	`status` text NOT NULL,
	PRIMARY KEY(`studentId`, `date`),
	FOREIGN KEY (`studentId`) REFERENCES `Student`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "status" CHECK(status IN ('absent', 'late')),
	CONSTRAINT "days" CHECK(date IS date(date))
);

CREATE TABLE `BackupRecord` (
	`id` text PRIMARY KEY NOT NULL,
	`driveFileId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`sizeBytes` integer NOT NULL,
	`schemaVersion` integer NOT NULL
);

CREATE TABLE `BehaviourEntry` (
	`id` text PRIMARY KEY NOT NULL,
	`studentId` text NOT NULL,
	`kind` text NOT NULL,
	`label` text NOT NULL,
	`date` text NOT NULL,
	FOREIGN KEY (`studentId`) REFERENCES `Student`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "kind" CHECK(kind IN ('positive', 'development')),
	CONSTRAINT "days" CHECK(date IS date(date))
);

CREATE INDEX `BehaviourEntry_student` ON `BehaviourEntry` (`studentId`);
CREATE TABLE `SchoolClass` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`subject` text NOT NULL,
	`gradeLevel` integer NOT NULL,
	`schoolYear` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`schoolYear`) REFERENCES `SchoolYear`(`name`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "name" CHECK(length(name) BETWEEN 1 AND 40),
	CONSTRAINT "gradeLevel" CHECK(gradeLevel BETWEEN 1 AND 12)
);

CREATE INDEX `SchoolClass_year` ON `SchoolClass` (`schoolYear`);
CREATE TABLE `Criterion` (
	`id` text PRIMARY KEY NOT NULL,
	`scaleId` text NOT NULL,
	`title` text NOT NULL,
	`groupTitle` text,
	`outcomeId` text,
	`skillCode` text,
	`orderIndex` integer NOT NULL,
	FOREIGN KEY (`scaleId`) REFERENCES `Scale`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`outcomeId`) REFERENCES `PlanWeek`(`id`) ON UPDATE no action ON DELETE set null
);

CREATE UNIQUE INDEX `Criterion_scale` ON `Criterion` (`scaleId`,`id`);
CREATE INDEX `Criterion_outcome` ON `Criterion` (`outcomeId`);
CREATE TABLE `Lesson` (
	`classId` text NOT NULL,
	`weekday` integer NOT NULL,
	`period` integer NOT NULL,
	PRIMARY KEY(`classId`, `weekday`, `period`),
	FOREIGN KEY (`classId`) REFERENCES `SchoolClass`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "slot" CHECK(weekday BETWEEN 1 AND 7 AND period BETWEEN 1 AND 12)
);

CREATE TABLE `Level` (
	`id` text PRIMARY KEY NOT NULL,
	`criterionId` text NOT NULL,
	`label` text NOT NULL,
	`points` real NOT NULL,
	`description` text,
	`orderIndex` integer NOT NULL,
	FOREIGN KEY (`criterionId`) REFERENCES `Criterion`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "points" CHECK(points BETWEEN 0 AND 1000)
);

CREATE UNIQUE INDEX `Level_criterion` ON `Level` (`criterionId`,`id`);
CREATE TABLE `Note` (
	`id` text PRIMARY KEY NOT NULL,
	`studentId` text NOT NULL,
	`kind` text NOT NULL,
	`body` text NOT NULL,
	`date` text NOT NULL,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`studentId`) REFERENCES `Student`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "kind" CHECK(kind IN ('development', 'parent', 'guidance')),
	CONSTRAINT "body" CHECK(length(body) <= 20000),
	CONSTRAINT "days" CHECK(date IS date(date))
);

CREATE INDEX `Note_student` ON `Note` (`studentId`);
CREATE TABLE `Participation` (
	`id` text PRIMARY KEY NOT NULL,
	`studentId` text NOT NULL,
	`date` text NOT NULL,
	`delta` integer NOT NULL,
	FOREIGN KEY (`studentId`) REFERENCES `Student`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "delta" CHECK(delta IN (1, -1)),
	CONSTRAINT "days" CHECK(date IS date(date))
);

CREATE INDEX `Participation_student` ON `Participation` (`studentId`,`date`,`delta`);
CREATE TABLE `PlanWeek` (
	`id` text PRIMARY KEY NOT NULL,
	`classId` text NOT NULL,
	`weekNo` integer NOT NULL,
	`orderIndex` integer NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text NOT NULL,
	`unit` text NOT NULL,
	`topic` text NOT NULL,
	`outcomeCode` text NOT NULL,
	`outcomeText` text NOT NULL,
	`reached` integer NOT NULL,
	`reachedOn` text,
	FOREIGN KEY (`classId`) REFERENCES `SchoolClass`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "weekNo" CHECK(weekNo BETWEEN 1 AND 40),
	CONSTRAINT "range" CHECK(startDate <= endDate),
	CONSTRAINT "reached" CHECK(reached = (reachedOn IS NOT NULL)),
	CONSTRAINT "days" CHECK(startDate IS date(startDate) AND endDate IS date(endDate) AND reachedOn IS date(reachedOn))
);

CREATE INDEX `PlanWeek_class` ON `PlanWeek` (`classId`,`weekNo`,`orderIndex`);
CREATE TABLE `ReplacedData` (
	`replacedAt` integer NOT NULL,
	`position` integer NOT NULL,
	`piece` text NOT NULL,
	PRIMARY KEY(`replacedAt`, `position`)
);

CREATE TABLE `Round` (
	`id` text PRIMARY KEY NOT NULL,
	`scaleId` text NOT NULL,
	`taskId` text,
	`date` text NOT NULL,
	`title` text,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`scaleId`) REFERENCES `Scale`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`taskId`) REFERENCES `Task`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "days" CHECK(date IS date(date))
);

CREATE UNIQUE INDEX `Round_scale` ON `Round` (`scaleId`,`id`);
CREATE UNIQUE INDEX `Round_task` ON `Round` (`taskId`);
CREATE TABLE `Scale` (
	`id` text PRIMARY KEY NOT NULL,
	`classId` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`maxScore` integer DEFAULT 100 NOT NULL,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`classId`) REFERENCES `SchoolClass`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "type" CHECK(type IN ('checklist', 'rating', 'rubric')),
	CONSTRAINT "maxScore" CHECK(maxScore BETWEEN 1 AND 1000)
);

CREATE INDEX `Scale_class` ON `Scale` (`classId`);
CREATE TABLE `SchoolYear` (
	`name` text PRIMARY KEY NOT NULL,
	`active` integer NOT NULL,
	`term1Start` text,
	`term1End` text,
	`term2Start` text,
	`term2End` text,
	`breaks` text NOT NULL,
	`schoolName` text NOT NULL,
	`teacherName` text NOT NULL,
	`branch` text NOT NULL,
	`principalName` text NOT NULL,
	CONSTRAINT "name" CHECK(name GLOB '[0-9][0-9][0-9][0-9]-[0-9][0-9][0-9][0-9]'),
	CONSTRAINT "breaks" CHECK(json_type(breaks) = 'array'),
	CONSTRAINT "days" CHECK(term1Start IS date(term1Start) AND term1End IS date(term1End) AND term2Start IS date(term2Start) AND term2End IS date(term2End))
);

CREATE UNIQUE INDEX `SchoolYear_active` ON `SchoolYear` (`active`) WHERE active;
CREATE TABLE `Student` (
	`id` text PRIMARY KEY NOT NULL,
	`classId` text NOT NULL,
	`personId` text NOT NULL,
	`schoolNo` text NOT NULL,
	`firstName` text NOT NULL,
	`lastName` text NOT NULL,
	`orderIndex` integer NOT NULL,
	`active` integer NOT NULL,
	`leftOn` text,
	FOREIGN KEY (`classId`) REFERENCES `SchoolClass`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "schoolNo" CHECK(length(schoolNo) <= 10),
	CONSTRAINT "name" CHECK(firstName <> '' OR lastName <> ''),
	CONSTRAINT "active" CHECK(active = (leftOn IS NULL)),
	CONSTRAINT "days" CHECK(leftOn IS date(leftOn))
);

CREATE UNIQUE INDEX `Student_class` ON `Student` (`classId`,`personId`);
CREATE UNIQUE INDEX `Student_number` ON `Student` (`classId`,`schoolNo`) WHERE schoolNo <> '' AND active;
CREATE INDEX `Student_person` ON `Student` (`personId`);
CREATE TABLE `TaskProgress` (
	`id` text PRIMARY KEY NOT NULL,
	`taskId` text NOT NULL,
	`studentId` text NOT NULL,
	`stepIndex` integer NOT NULL,
	`submitted` integer NOT NULL,
	`notHandedIn` integer NOT NULL,
	`score` real,
	`topic` text,
	FOREIGN KEY (`taskId`) REFERENCES `Task`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`studentId`) REFERENCES `Student`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "stepIndex" CHECK(stepIndex >= 0),
	CONSTRAINT "score" CHECK(score BETWEEN 0 AND 100)
);

CREATE UNIQUE INDEX `TaskProgress_task` ON `TaskProgress` (`taskId`,`studentId`);
CREATE INDEX `TaskProgress_student` ON `TaskProgress` (`studentId`);
CREATE TABLE `Task` (
	`id` text PRIMARY KEY NOT NULL,
	`classId` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`assignedOn` text NOT NULL,
	`dueOn` text NOT NULL,
	`scaleId` text,
	`steps` text NOT NULL,
	FOREIGN KEY (`classId`) REFERENCES `SchoolClass`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`scaleId`) REFERENCES `Scale`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "kind" CHECK(kind IN ('project', 'performance')),
	CONSTRAINT "steps" CHECK(json_type(steps) = 'array'),
	CONSTRAINT "days" CHECK(assignedOn IS date(assignedOn) AND dueOn IS date(dueOn))
);

CREATE INDEX `Task_class` ON `Task` (`classId`);
CREATE INDEX `Task_scale` ON `Task` (`scaleId`);