// Package jobs runs background work on asynq. No stored result depends on a job.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"growbench/server/internal/mail"
)

const (
	mailTask       = "mail:send"
	enqueueTimeout = 2 * time.Second
)

// Queue enqueues and runs jobs.
type Queue struct {
	redis         asynq.RedisConnOpt
	client        *asynq.Client
	handlers      asynq.ServeMux
	periodicTasks []string
}

// discardLogger keeps the Redis client from printing a line for every failed attempt; callers log the errors that matter.
type discardLogger struct{}

func (discardLogger) Printf(context.Context, string, ...any) {}

func init() { redis.SetLogger(discardLogger{}) }

// NewQueue prepares a queue on the Redis server at redisURL. It does not connect yet.
func NewQueue(redisURL string, sendMail mail.Sender) (*Queue, error) {
	connection, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	queue := &Queue{redis: connection, client: asynq.NewClient(connection)}
	queue.handlers.HandleFunc(mailTask, func(ctx context.Context, task *asynq.Task) error {
		var message mail.Message
		if err := json.Unmarshal(task.Payload(), &message); err != nil {
			return errors.Join(err, asynq.SkipRetry)
		}
		return sendMail(ctx, message)
	})
	return queue, nil
}

// EnqueueMail queues a message for delivery with retries. Call it after the transaction commits.
func (q *Queue) EnqueueMail(ctx context.Context, message mail.Message) error {
	payload, err := json.Marshal(message)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err = q.client.EnqueueContext(ctx, asynq.NewTask(mailTask, payload), asynq.MaxRetry(12))
	return err
}

// ScheduleHourly runs work once an hour across all instances. Call it before Run. Work must be idempotent.
func (q *Queue) ScheduleHourly(name string, work func(ctx context.Context) error) {
	q.periodicTasks = append(q.periodicTasks, name)
	q.handlers.HandleFunc(name, func(ctx context.Context, _ *asynq.Task) error { return work(ctx) })
}

// EnqueuePeriodic queues each hourly task, unless an instance has already done so in the hour of now.
func (q *Queue) EnqueuePeriodic(ctx context.Context, now time.Time) error {
	for _, name := range q.periodicTasks {
		taskID := name + ":" + now.UTC().Format("2006-01-02T15")
		_, err := q.client.EnqueueContext(ctx, asynq.NewTask(name, nil), asynq.TaskID(taskID), asynq.Retention(2*time.Hour), asynq.MaxRetry(2))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return err
		}
	}
	return nil
}

// Run processes jobs until ctx ends.
func (q *Queue) Run(ctx context.Context) error {
	worker := asynq.NewServer(q.redis, asynq.Config{
		Concurrency: 4,
		LogLevel:    asynq.FatalLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			slog.Warn("job failed", "type", task.Type(), "error", err)
		}),
	})
	if err := worker.Start(&q.handlers); err != nil {
		return err
	}
	defer worker.Shutdown()
	ticker := time.NewTicker(5 * time.Minute)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case now := <-ticker.C:
			if err := q.EnqueuePeriodic(ctx, now); err != nil {
				slog.Warn("periodic jobs not enqueued", "error", err)
			}
		}
	}
}

// Close closes the Redis connections used for enqueueing.
func (q *Queue) Close() error { return q.client.Close() }
